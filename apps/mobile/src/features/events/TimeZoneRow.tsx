import { Icon, Row, RowGroup, Sheet, Text, SearchField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { useFormatter } from "../session";

import { strings } from "./strings";
import { formatTimeZone, searchTimeZones } from "./timeZones";

const MAX_ROW_COUNT = 6;

interface TimeZoneProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ value, onChange }: TimeZoneProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isDeviceZone = value === useFormatter().region.timeZone;
  return (
    <>
      <Row
        icon="globe-outline"
        title={strings.timeZone.label}
        value={isDeviceZone ? strings.timeZone.local : formatTimeZone(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={strings.timeZone.label} onClose={() => setIsOpen(false)}>
          <TimeZoneSearch
            value={value}
            onChange={(timeZone) => {
              setIsOpen(false);
              onChange(timeZone);
            }}
          />
        </Sheet>
      ) : null}
    </>
  );
}

function TimeZoneSearch({ value, onChange }: TimeZoneProps): ReactElement {
  const [query, setQuery] = useState("");
  const deviceZone = useFormatter().region.timeZone;
  const { search, thisPhone, noMatch } = strings.timeZone;
  const choices =
    query.trim() === ""
      ? [...new Set([deviceZone, value])].map((name) => ({
          name,
          title: formatTimeZone(name),
          subtitle: name === deviceZone ? thisPhone : undefined,
        }))
      : searchTimeZones(query, MAX_ROW_COUNT).map(({ name, city, country }) => ({
          name,
          title: city,
          subtitle: `${country} · ${formatTimeZone(name)}`,
        }));
  return (
    <>
      <SearchField label={search} value={query} onChangeText={setQuery} />
      {choices.length > 0 ? (
        <RowGroup>
          {choices.map(({ name, title, subtitle }) => (
            <Row
              key={name}
              role="radio"
              title={title}
              subtitle={subtitle}
              isChecked={name === value}
              trailing={name === value ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => onChange(name)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="bodySmall" color="textMuted" align="center">
          {noMatch}
        </Text>
      )}
    </>
  );
}
