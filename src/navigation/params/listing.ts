export type ListingParams = { MyListings: undefined; Inbox: undefined };
