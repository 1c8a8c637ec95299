import { getProStatus, hasProAccess } from "./entitlement";

const EXPIRES_AT = "2027-01-12T10:00:00.000Z";
const BEFORE_EXPIRY = new Date("2027-01-12T09:59:59.999Z");
const AT_EXPIRY = new Date(EXPIRES_AT);

function buildEntitlement(overrides = {}) {
  return {
    isPro: true,
    productId: "yearly",
    expiresAt: EXPIRES_AT,
    inTrial: false,
    lastVerifiedAt: "2027-01-09T10:00:00.000Z",
    ...overrides,
  };
}

describe("hasProAccess", () => {
  it("grants access until the last millisecond before expiresAt", () => {
    expect(hasProAccess(buildEntitlement(), BEFORE_EXPIRY)).toBe(true);
  });

  it("ends access at expiresAt", () => {
    expect(hasProAccess(buildEntitlement(), AT_EXPIRY)).toBe(false);
  });

  it("reads an expiresAt with a UTC offset as the same instant", () => {
    const entitlement = buildEntitlement({ expiresAt: "2027-01-12T11:00:00+01:00" });

    expect(hasProAccess(entitlement, AT_EXPIRY)).toBe(false);
  });

  it("never ends access without expiresAt", () => {
    expect(hasProAccess(buildEntitlement({ expiresAt: null }), AT_EXPIRY)).toBe(true);
  });

  it("refuses a revoked entitlement before expiresAt", () => {
    expect(hasProAccess(buildEntitlement({ isPro: false }), BEFORE_EXPIRY)).toBe(false);
  });
});

describe("getProStatus", () => {
  it.each([
    ["free", null, BEFORE_EXPIRY],
    ["free", buildEntitlement({ isPro: false, productId: null, expiresAt: null }), BEFORE_EXPIRY],
    ["trial", buildEntitlement({ inTrial: true }), BEFORE_EXPIRY],
    ["active", buildEntitlement(), BEFORE_EXPIRY],
    ["lapsed", buildEntitlement({ inTrial: true }), AT_EXPIRY],
    ["lapsed", buildEntitlement({ isPro: false }), BEFORE_EXPIRY],
  ])("returns %s: %#", (expected, entitlement, now) => {
    expect(getProStatus(entitlement, now)).toBe(expected);
  });
});
