/** The browser preview. A wide window shows the app in a phone-sized frame beside the dev panel. */
import "@/theme/unistyles";
import "./panel/preview.css";

import { App } from "@/App";
import { startServices } from "@/services/startup";
import { registerRootComponent } from "expo";
import { useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { createBrowserAdapters } from "./adapters/browserAdapters";
import { DevPanel } from "./panel/DevPanel";

const MIN_DESK_WIDTH = 800;
const SIMULATED_INSETS = { top: 36, bottom: 16, left: 0, right: 0 };

function Desk() {
  return (
    <div className="dev-desk">
      <iframe title="Porchlight" src={window.location.href} allow="microphone; autoplay" />
      <DevPanel />
    </div>
  );
}

function PanelToggle() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div className="dev-toggle">
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        dev
      </button>
      {isOpen && <DevPanel />}
    </div>
  );
}

function Phone() {
  return (
    <SafeAreaInsetsContext value={SIMULATED_INSETS}>
      <App />
      {window.top === window && <PanelToggle />}
    </SafeAreaInsetsContext>
  );
}

if (window.innerWidth >= MIN_DESK_WIDTH) {
  registerRootComponent(Desk);
} else {
  startServices(createBrowserAdapters());
  registerRootComponent(Phone);
}
