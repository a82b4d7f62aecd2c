export type RideRepositories = object;
