import { useEffect, useState } from "react";

import { POSITIONS } from "../positions";
import { usePreviewState } from "../previewState";

const TEST_ALIASES = ["wren", "juniper", "otto_b", "marigold", "sable"];
const PERMISSIONS = ["precise", "approximate", "undetermined", "blocked"] as const;
const CLOCK_STEPS_MINUTES = [1, 11, 60];
const POLL_INTERVAL_MS = 1000;

interface SentMessage {
  channel: string;
  recipient: string;
  body: string;
}

async function callDevRoute(path: string, body?: object) {
  const options = body && {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  };
  return (await fetch(`${usePreviewState.getState().apiUrl}/dev/${path}`, options)).json();
}

async function signInAs(alias: string): Promise<void> {
  const { token } = await callDevRoute("sessions", { identifier: `${alias}@example.com` });
  sessionStorage.clear();
  sessionStorage.setItem("session-token", token);
  window.location.reload();
}

function useSentMessages(): SentMessage[] {
  const [messages, setMessages] = useState<SentMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => callDevRoute("messages").then(setMessages, console.warn),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages.filter(({ channel }) => channel !== "push").slice(0, 8);
}

export function DevPanel() {
  const state = usePreviewState();
  const messages = useSentMessages();
  const appWindow = () => document.querySelector("iframe")?.contentWindow ?? window;

  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <h2>Test logins</h2>
      {TEST_ALIASES.map((alias) => (
        <button key={alias} onClick={() => signInAs(alias)}>
          {alias}
        </button>
      ))}
      <p>
        Each tab is one member. Any other address signs up; its code appears below. The moderator is
        moderator@example.com at <a href={`${state.apiUrl}/console`}>the console</a>.
      </p>
      <h2>Location</h2>
      {Object.entries(POSITIONS).map(([name, position]) => (
        <button
          key={name}
          aria-pressed={position.lng === state.position.lng}
          onClick={() => usePreviewState.setState({ position })}
        >
          {name}
        </button>
      ))}
      <h2>Location permission</h2>
      {PERMISSIONS.map((locationPermission) => (
        <button
          key={locationPermission}
          aria-pressed={locationPermission === state.locationPermission}
          onClick={() => usePreviewState.setState({ locationPermission })}
        >
          {locationPermission}
        </button>
      ))}
      <h2>Server clock</h2>
      {CLOCK_STEPS_MINUTES.map((minutes) => (
        <button
          key={minutes}
          onClick={() => callDevRoute("clock", { advanceSeconds: minutes * 60 })}
        >
          +{minutes} min
        </button>
      ))}
      <h2>E-mail and SMS</h2>
      {messages.map(({ recipient, body }, index) => (
        <p key={index}>
          <b>{recipient}</b> {body}
        </p>
      ))}
      <h2>Notifications</h2>
      {state.shownNotifications.map(({ id, title, body, data }) => (
        <button key={id} onClick={() => appWindow().postMessage({ pressedNotification: data })}>
          {title}: {body}
        </button>
      ))}
      {state.scheduledNotifications.map(({ id, title, time }) => (
        <p key={id}>
          {new Date(time).toLocaleString()}: {title}
        </p>
      ))}
      <h2>Dialer, SMS composer and sharing</h2>
      {state.systemActions.map((action, index) => (
        <p key={index}>{action}</p>
      ))}
    </aside>
  );
}
