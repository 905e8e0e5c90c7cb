import { Banner, Button, Card, EmptyState, FieldError, ProgressBar, StatusLine, Text } from "@mantel/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useState } from "react";

import { StackScreen } from "../../common/StackScreen";
import { commonStrings, describeError } from "../../common/strings";
import { useActiveHousehold, useServices } from "../session";
import { useIsOffline } from "../sync";

import { exportHousehold } from "./exportHousehold";
import { strings } from "./strings";

const labels = strings.export;

export function ExportScreen(): ReactElement {
  const household = useActiveHousehold();
  const services = useServices();
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState(0);
  const abortRef = useRef<AbortController>(null);
  useEffect(() => () => abortRef.current?.abort(), []);

  const shareFile = (uri: string): Promise<void> =>
    services.sharing.shareFile({ uri, mimeType: "application/zip", title: labels.title });
  const {
    mutate,
    data: uri,
    error,
    isPending,
  } = useMutation({
    mutationFn() {
      abortRef.current = new AbortController();
      setProgress(0);
      return exportHousehold(household, services, {
        signal: abortRef.current.signal,
        onProgress: setProgress,
      });
    },
  });
  const progressLabel = progress < 1 ? labels.preparing : labels.downloading;

  return (
    <StackScreen title={labels.title}>
      <EmptyState motif="envelope" title={labels.heading} hint={labels.hint} />
      {isPending ? (
        <Card>
          <Text weight="bold">{progressLabel}</Text>
          <ProgressBar label={progressLabel} progress={progress} />
        </Card>
      ) : uri ? (
        <>
          <Banner tone="secondary" icon="checkmark-circle" title={labels.ready} />
          <Button icon="share-outline" label={labels.share} onPress={() => shareFile(uri)} />
        </>
      ) : (
        <>
          <FieldError
            message={
              error
                ? describeError(error, {
                    export_failed: labels.failed,
                    download_failed: labels.downloadFailed,
                  })
                : undefined
            }
          />
          <Button
            icon="download-outline"
            label={error ? commonStrings.retry : labels.start}
            isDisabled={isOffline}
            // A callback of `mutate` does not run once the screen has closed.
            onPress={() => mutate(undefined, { onSuccess: shareFile })}
          />
          {isOffline ? (
            <StatusLine icon="cloud-offline-outline" text={commonStrings.needsConnection} />
          ) : null}
        </>
      )}
    </StackScreen>
  );
}
