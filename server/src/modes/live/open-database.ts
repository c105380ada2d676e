import { prepareDatabase } from '../../db/migrate';
import { connectPostgres } from '../../db/postgres';
import { OperatorError, reasonOf } from '../../operator-error';

/** Connects and migrates, or says what is wrong with the settings. */
export async function openLiveDatabase(settings: { DATABASE_URL: string; APP_SECRET: string }) {
  const connection = connectPostgres(settings.DATABASE_URL);
  try {
    await prepareDatabase(connection, 'live', settings.APP_SECRET);
    return connection;
  } catch (error) {
    await connection.close();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The database at DATABASE_URL cannot be used: ${reasonOf(error)}`);
  }
}
