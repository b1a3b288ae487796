function loadEnvironment(variables) {
  jest.resetModules();
  jest.replaceProperty(process, "env", variables);
  return require("@/scripts/environment");
}

afterEach(() => jest.restoreAllMocks());

test("tests use other databases on the development servers", () => {
  const { getIsolatedUrls } = loadEnvironment({
    DATABASE_URL: "mysql+pymysql://app:p%40ss@db.example.com:3310/sales?charset=utf8mb4",
    REDIS_URL: "redis://cache.example.com:6390/4",
  });

  expect(getIsolatedUrls("e2e")).toEqual({
    DATABASE_URL: "mysql+pymysql://app:p%40ss@db.example.com:3310/sales_e2e?charset=utf8mb4",
    REDIS_URL: "redis://cache.example.com:6390/6",
  });
});

test("TEST_DATABASE_URL replaces the derived database", () => {
  const url = "mysql+pymysql://root@db.example.com/other";

  const { getIsolatedUrls } = loadEnvironment({ TEST_DATABASE_URL: url });

  expect(getIsolatedUrls("test").DATABASE_URL).toBe(url);
});
