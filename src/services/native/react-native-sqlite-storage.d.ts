// The callback API that we use. The community types give executeSql's
// callbacks a transaction argument, which the library does not pass.
declare module 'react-native-sqlite-storage' {
  type Value = string | number | null;

  export interface Database {
    executeSql(
      sql: string,
      parameters: Value[],
      onSuccess: (result: {rows: {raw(): Record<string, Value>[]}}) => void,
      onError: (error: {message: string}) => void,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: {name: string; location: 'default'},
      onSuccess: (database: Database) => void,
      onError: (error: Error) => void,
    ): void;
  };
  export default SQLite;
}
