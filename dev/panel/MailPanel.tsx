import { useServices } from "@mantel/mobile/src/features/session";
import { Row, RowGroup, Section } from "@mantel/ui";
import { type ReactElement, useEffect, useState } from "react";
import { Linking } from "react-native";

interface Mail {
  to: string;
  subject: string;
  links: string[];
}

interface MailPanelProps {
  /** Hands a mantel:// URL to the app, which a browser cannot do through the mailed page. */
  onOpenLink?: (url: string) => void;
  onClose: () => void;
}

export function MailPanel({ onOpenLink, onClose }: MailPanelProps): ReactElement {
  const { baseUrl } = useServices().connection;
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    fetch(`${baseUrl}/dev/mail`)
      .then((response) => response.json())
      .then(setMails, () => setMails([]));
  }, [baseUrl]);

  function openLink(url: string): void {
    const token = /sign-in\W+(?:token=)?([\w-]+)$/.exec(url)?.[1];
    if (token && onOpenLink) {
      onOpenLink(`mantel://sign-in?token=${token}`);
    } else {
      void Linking.openURL(url);
    }
    onClose();
  }

  return (
    <Section title="Mail">
      <RowGroup>
        {mails.slice(0, 5).map(({ to, subject, links: [url = ""] }) => (
          <Row
            key={url}
            icon="mail-outline"
            title={subject}
            subtitle={to}
            hasChevron
            onPress={() => openLink(url)}
          />
        ))}
        {mails.length === 0 ? <Row title="No mail yet" /> : null}
      </RowGroup>
    </Section>
  );
}
