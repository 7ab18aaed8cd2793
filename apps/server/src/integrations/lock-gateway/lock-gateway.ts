export type LockGateway = object;
