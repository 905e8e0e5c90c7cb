import { Row, Sheet } from "@mantel/ui";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import type { IsoDate } from "../../common/dates";
import { useFormatter } from "../session";

import { describeRecurrence } from "./describeRecurrence";
import { RecurrenceForm } from "./RecurrenceForm";
import { strings } from "./strings";

/** A longer description goes under the title, where it has the full width. */
const MAX_INLINE_LENGTH = 16;

interface RecurrenceRowProps {
  rule: string | null;
  /** The first occurrence of `rule`. */
  startDate: IsoDate;
  onChange: (rule: string | null) => void;
}

/** An editor's "Repeats" row. Its sheet applies each choice at once, so closing it loses nothing. */
export function RecurrenceRow({ rule, startDate, onChange }: RecurrenceRowProps): ReactElement {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const description = rule ? describeRecurrence(rule, startDate, formatter) : strings.never;
  const isLong = description.length * useWindowDimensions().fontScale > MAX_INLINE_LENGTH;
  return (
    <>
      <Row
        icon="repeat-outline"
        title={strings.repeats}
        value={isLong ? undefined : description}
        subtitle={isLong ? description : undefined}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={strings.repeats} onClose={close}>
          <RecurrenceForm rule={rule} startDate={startDate} onChange={onChange} onDone={close} />
        </Sheet>
      ) : null}
    </>
  );
}
