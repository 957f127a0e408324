import AddEntryBottomSheet from "./AddEntryBottomSheet";
import EditEntryBottomSheet from "./EditEntryBottomSheet";
import EditGroupBottomSheet from "./EditGroupBottomSheet";
import LogDayBottomSheet from "./LogDayBottomSheet";
import SplitEntryBottomSheet from "./SplitEntryBottomSheet";
import TypeStubBottomSheet from "./TypeStubBottomSheet";

const SHEETS_BY_TYPE = {
  addEntry: AddEntryBottomSheet,
  editEntry: EditEntryBottomSheet,
  editGroup: EditGroupBottomSheet,
  logDay: LogDayBottomSheet,
  splitEntry: SplitEntryBottomSheet,
  typeStub: TypeStubBottomSheet,
};

export default function PeriodBottomSheet({ type, ...props }) {
  const SheetComponent = SHEETS_BY_TYPE[type];
  return <SheetComponent {...props} />;
}
