export type DataParams = {
  YourData: undefined;
  Restore: undefined;
  Import: undefined;
};
