export type TransferServices = object;
