import { Image, StyleSheet } from "react-native";

// Android would otherwise downsample the image to its first size and fade it in.
export default function PageImage({ page, ...props }) {
  return (
    <Image
      aria-hidden
      source={{ uri: page.uri }}
      resizeMode="stretch"
      resizeMethod="scale"
      fadeDuration={0}
      style={styles.image}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", height: "100%" },
});
