import type { Barcode } from "@mantel/mobile/src/platform/captureServices";
import { Row, RowGroup, Section, SwitchRow } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { FakeCamera } from "../fakes/capture/camera";
import type { FakeServices } from "../fakes/createFakeServices";

const BARCODES: (Barcode & { title: string })[] = [
  { title: "A known product", type: "ean13", value: "4006381333931" },
  { title: "A new product", type: "upc_a", value: "036000291452" },
  { title: "A Code 128 card", type: "code128", value: "A1234567" },
  { title: "A QR card", type: "qr", value: "Café Léa 0042" },
  { title: "An Aztec card", type: "aztec", value: "TICKET-0042" },
];

function setPermission(camera: FakeCamera, isGranted: boolean): void {
  camera.isGranted = isGranted;
}

/** The camera permission and, while a scanner is open, codes to hold in front of it. */
export function CapturePanel({
  fakes: { camera },
  onClose,
}: {
  fakes: FakeServices;
  onClose: () => void;
}): ReactElement {
  const [isGranted, setIsGranted] = useState(camera.isGranted);
  const barcodes = BARCODES.filter(({ type }) => camera.preview?.types.some((readType) => readType === type));
  return (
    <Section title="Camera" detail={camera.preview ? undefined : "Open a scanner to scan a code"}>
      <RowGroup>
        <SwitchRow
          icon="camera-outline"
          title="Camera permission"
          value={isGranted}
          onChange={(value) => {
            setIsGranted(value);
            setPermission(camera, value);
          }}
        />
        {barcodes.map(({ title, ...barcode }) => (
          <Row
            key={title}
            icon="barcode-outline"
            title={title}
            value={barcode.value}
            onPress={() => {
              onClose();
              camera.scan(barcode);
            }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
