import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import {
  addDocumentToPeriod,
  hasNoText,
  readDocumentDates,
  stageDocument,
} from "../../actions/documents/importDocument";
import { deleteUnreferencedFiles } from "../../actions/storageCleanup";
import useRunAction from "../useRunAction";
import useServices from "../useServices";

// `heldImport` is a staged document that waits for her: it has no text, or no period yet.
export default function useImportDocument(periodId) {
  const navigation = useNavigation();
  const services = useServices();
  const picking = useRunAction(
    "That couldn't be opened. Try again, or choose another way to import.",
  );
  const reading = useRunAction(
    "This document couldn't be imported. Check that your phone has free space.",
  );
  const [heldImport, setHeldImport] = useState(null);
  const heldDocument = heldImport?.stagedDocument;

  useEffect(() => {
    if (!heldDocument) return undefined;
    return () => {
      deleteUnreferencedFiles(services, heldDocument.storedPaths);
    };
  }, [services, heldDocument]);

  async function acceptDocument(appServices, { stagedDocument }) {
    if (!periodId) {
      setHeldImport({
        stagedDocument,
        dates: await readDocumentDates(appServices, { stagedDocument }),
      });
      return;
    }
    await addDocumentToPeriod(appServices, { stagedDocument, periodId });
    navigation.replace("Review", { periodId, sourceId: stagedDocument.source.id });
  }

  async function readDocument(appServices, request) {
    const stagedDocument = await stageDocument(appServices, { ...request, periodId });
    try {
      if (hasNoText(stagedDocument)) setHeldImport({ stagedDocument, dates: null });
      else await acceptDocument(appServices, { stagedDocument });
    } catch (error) {
      await deleteUnreferencedFiles(appServices, stagedDocument.storedPaths);
      throw error;
    }
  }

  // `pickerMethod` names a method of the Picker service.
  function pickDocument(pickerMethod, isAuthorized) {
    setHeldImport(null);
    reading.clearError();
    picking.run(
      ({ picker }) => picker[pickerMethod](),
      {},
      (pickedFile) => {
        if (pickedFile) reading.run(readDocument, { pickedFile, isAuthorized });
      },
    );
  }

  const keepDocument = () => reading.run(acceptDocument, { stagedDocument: heldDocument });
  return { picking, reading, heldImport, pickDocument, keepDocument };
}
