import { t } from "i18next";
import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getAdapters } from "@/adapters/adapters";
import { queryClient } from "@/services/queryClient";
import { spacing } from "@/theme/tokens";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

/** Reports a rendering error, and offers to start again without signing out. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error) {
    getAdapters().crashReporter.recordError(error);
  }

  restart = () => {
    // Cached data may be what the screen failed on. The account stays, for an offline start.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== "account" });
    this.setState({ hasFailed: false });
  };

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View style={styles.screen}>
        <EmptyState
          scene="closedDoor"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
        >
          <Button label={t("common.retry")} onPress={this.restart} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, paddingHorizontal: spacing.lg, backgroundColor: theme.colors.background },
}));
