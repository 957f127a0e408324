import { createContext, useContext } from "react";

export const EntitlementContext = createContext(null);

// Returns {isPro, entitlement, applyStoreEntitlement}.
export default function useEntitlement() {
  return useContext(EntitlementContext);
}
