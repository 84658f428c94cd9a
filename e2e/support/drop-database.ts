import { dropDatabase } from './database';

dropDatabase().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Cannot drop the e2e database (${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL.`,
  );
  process.exitCode = 1;
});
