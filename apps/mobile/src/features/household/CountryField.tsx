import { Row, RowGroup, SelectField, Sheet, Text, SearchField } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { findCountry, searchCountries } from "./countries";
import { strings } from "./strings";

const MAX_ROW_COUNT = 6;

interface CountryFieldProps {
  value: string | null;
  onChange: (code: string) => void;
  error?: string;
}

export function CountryField({ value, onChange, error }: CountryFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, hint, placeholder } = strings.country;
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        value={findCountry(value)?.name ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <CountrySearch
            onSelect={(code) => {
              setIsOpen(false);
              onChange(code);
            }}
          />
        </Sheet>
      ) : null}
    </>
  );
}

function CountrySearch({ onSelect }: { onSelect: (code: string) => void }): ReactElement {
  const [query, setQuery] = useState("");
  const countries = searchCountries(query);
  const { search, noMatch, more } = strings.country;
  return (
    <>
      <SearchField label={search} value={query} onChangeText={setQuery} />
      {countries.length > 0 ? (
        <RowGroup>
          {countries.slice(0, MAX_ROW_COUNT).map(({ code, name, currency }) => (
            <Row key={code} title={name} value={currency} onPress={() => onSelect(code)} />
          ))}
        </RowGroup>
      ) : null}
      {countries.length === 0 || countries.length > MAX_ROW_COUNT ? (
        <Text variant="bodySmall" color="textMuted" align="center">
          {countries.length === 0 ? noMatch : more}
        </Text>
      ) : null}
    </>
  );
}
