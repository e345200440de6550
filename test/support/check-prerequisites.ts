import { findChromium } from './chromium';
import { createTestDatabase, DATABASE_URL } from './database';

async function checkDatabase() {
  try {
    await (await createTestDatabase()).drop();
  } catch (cause) {
    throw new Error(
      `Cannot create a database on the PostgreSQL server at ${URL.parse(DATABASE_URL)?.host}: ${cause.message}\n` +
        'Start PostgreSQL and create the role that the tests use:\n' +
        `  sudo -u postgres psql -c "CREATE ROLE trails LOGIN CREATEDB PASSWORD 'trails'"\n` +
        'or set DATABASE_URL to a server and a role that has CREATEDB.',
      { cause },
    );
  }
}

for (const check of [findChromium, checkDatabase]) {
  try {
    await check();
  } catch (error) {
    console.error(`${error.message}\n`);
    process.exitCode = 1;
  }
}
