import { Component, useEffect, useState } from "react";

import { useServices } from "../../../services";
import { postDiagnosticReport } from "../api/diagnosticsApi";
import { createErrorReporter, getCurrentScreenName } from "../lib/errorReporter";
import { CrashScreen } from "./CrashScreen";

class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    // The navigator is unmounted by the time componentDidCatch runs.
    return { hasError: true, screenName: getCurrentScreenName() };
  }

  componentDidCatch(error) {
    this.props.onError(error, this.state.screenName);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

/** Reports render errors and uncaught errors. After a render error it offers a way to recover. */
export function ErrorBoundary({ children }) {
  const { storage, system } = useServices();
  const [reporter] = useState(() =>
    createErrorReporter({
      storage,
      appVersion: system.appVersion,
      postReport: postDiagnosticReport,
    }),
  );

  useEffect(() => {
    reporter.sendStoredReport();
    return system.subscribeToUncaughtErrors(reporter.reportError);
  }, [reporter, system]);

  return (
    <RenderErrorBoundary
      onError={(error, screenName) => reporter.reportError(error, false, screenName)}
    >
      {children}
    </RenderErrorBoundary>
  );
}
