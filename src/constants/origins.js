// The origins of typed work entries. An imported entry's origin is its source's id.
export const ORIGIN_IDS = { typedLog: "typedLog", typedTotal: "typedTotal", stubCopy: "stubCopy" };

export const TYPED_STUB_ORIGIN_PREFIX = "typedStub:";
