export function ListingResponsesPage() {
  return null;
}
