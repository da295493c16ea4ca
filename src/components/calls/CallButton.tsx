export function CallButton(_props: {
  connectionId: string;
  alias: string;
  variant: "icon" | "call" | "callBack";
}) {
  return null;
}
