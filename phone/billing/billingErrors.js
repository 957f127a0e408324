import { ServiceError } from "../ServiceError";

const STORE_CODES_BY_BILLING_CODE = {
  cancelled: ["user-cancelled"],
  pending: ["deferred-payment", "pending"],
  unavailable: [
    "billing-unavailable",
    "connection-closed",
    "iap-not-available",
    "init-connection",
    "item-unavailable",
    "network-error",
    "not-prepared",
    "query-product",
    "service-disconnected",
    "service-error",
    "service-timeout",
    "sku-not-found",
    "sync-error",
  ],
};
const ALREADY_OWNED_CODES = ["already-owned", "duplicate-purchase"];

export function isAlreadyOwnedError(error) {
  return ALREADY_OWNED_CODES.includes(error.code);
}

export function convertToBillingError(error) {
  if (error instanceof ServiceError) return error;
  const billingCode = Object.keys(STORE_CODES_BY_BILLING_CODE).find((code) =>
    STORE_CODES_BY_BILLING_CODE[code].includes(error.code),
  );
  return new ServiceError(`The store call failed with code "${error.code}"`, {
    code: billingCode ?? "failed",
    cause: error,
  });
}
