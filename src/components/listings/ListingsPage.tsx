export function ListingsPage(_props: { kind: "date" | "friend" }) {
  return null;
}
