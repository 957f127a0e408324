import { formatCount } from "../../helpers/numbers";
import Banner from "../Banner";
import Disclosure from "../Disclosure";

const MAX_UNFOLDED_NOTICES = 2;

function toPendingNotice({ id, pendingCount, displayName }) {
  return {
    id,
    tone: "info",
    message: `Not counted until you confirm: ${formatCount(pendingCount, "amount")} from ${displayName}.`,
    fix: { type: "reviewSource", label: "Finish the review", sourceId: id },
  };
}

export default function NoticeList({ notices, sources, onFix }) {
  const pendingNotices = sources
    .filter(({ pendingCount }) => pendingCount > 0)
    .map(toPendingNotice);
  const banners = [...notices, ...pendingNotices].map(({ id, tone = "warning", message, fix }) => (
    <Banner
      key={id}
      tone={tone}
      message={message}
      links={[{ label: fix.label, onPress: () => onFix(fix) }]}
    />
  ));
  const foldedBanners = banners.slice(MAX_UNFOLDED_NOTICES);
  return (
    <>
      {banners.slice(0, MAX_UNFOLDED_NOTICES)}
      {foldedBanners.length > 0 && (
        <Disclosure label={`${formatCount(foldedBanners.length, "more thing")} to check`}>
          {foldedBanners}
        </Disclosure>
      )}
    </>
  );
}
