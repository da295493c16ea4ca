import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

interface SignalNoticeProps {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Takes the list's position under the switch when there are no rows to show. */
export function SignalNotice({ title, message, action }: SignalNoticeProps) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} tone="secondary" />}
    </Card>
  );
}
