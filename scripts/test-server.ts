// Runs pytest on its own databases. Arguments go to pytest.
import { getIsolatedUrls } from "./environment";
import { requirePrerequisites } from "./prerequisites";
import { runServerModule } from "./processes";

async function runServerTests(): Promise<void> {
  const urls = getIsolatedUrls("test");
  await requirePrerequisites(urls);
  runServerModule(["pytest", "--numprocesses=auto", "--maxprocesses=4", ...process.argv.slice(2)], {
    TEST_DATABASE_URL: urls.DATABASE_URL,
    TEST_REDIS_URL: urls.REDIS_URL,
  });
}

void runServerTests();
