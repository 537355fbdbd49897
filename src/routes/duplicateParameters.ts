export type DuplicateParameters = {
  Duplicates: undefined;
};
