declare module '*.sql' {
  const sql: string;
  export default sql;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
