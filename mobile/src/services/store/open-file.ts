/** A phone's SQLite needs nothing before it opens a file. The web twin has an earlier page to wait for. */
export { openDatabaseAsync as openFile } from 'expo-sqlite';
