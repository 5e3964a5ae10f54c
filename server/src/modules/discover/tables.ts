export interface DiscoverTables {
  /** Triggers write this table. Its other columns have types that only raw SQL reads. */
  discoverListings: { listingId: string; pickupTimes: string };
}
