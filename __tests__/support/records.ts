const COMPANY_ID = "00000000-0000-4000-8000-000000000001";
const FOUNDING_TIME = "2025-01-06T09:00:00Z";

/** The time at which `renderApp` starts: Monday, 09:00 in the default company's timezone. */
export const DEFAULT_TIME = "2027-03-01T09:00:00Z";

export function buildCompany(fields = {}) {
  return {
    id: COMPANY_ID,
    revision: 1,
    name: "Northside Supply",
    currency: "USD",
    timezone: "UTC",
    inviteCode: "K7M2QX9P",
    mileageRates: [],
    createdAt: FOUNDING_TIME,
    utcOffsets: [{ from: FOUNDING_TIME, offsetMinutes: 0 }],
    ...fields,
  };
}

export function buildMember(fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    companyId: COMPANY_ID,
    name: "Rita Okafor",
    email: "rita@example.com",
    phone: null,
    role: "rep",
    territoryId: null,
    managerId: null,
    active: true,
    joinedAt: FOUNDING_TIME,
    ...fields,
  };
}

export function buildTerritory(fields = {}) {
  return { id: crypto.randomUUID(), revision: 1, companyId: COMPANY_ID, name: "North", ...fields };
}
