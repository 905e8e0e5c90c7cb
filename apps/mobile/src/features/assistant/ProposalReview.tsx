import type { Schemas } from "@mantel/api";
import { invertChanges, type Records } from "@mantel/sync";
import { Banner, Button, CheckMark, Row, RowGroup, type RowProps, Section, showToast } from "@mantel/ui";
import { type ReactElement, useState } from "react";

import type { IsoDate } from "../../common/dates";
import type { Formatter } from "../../common/formatter";
import { commonStrings } from "../../common/strings";
import { findMeal } from "../meals";
import { useActiveHousehold, useFormatter, useServices, useToday } from "../session";
import { useMutate, useRecords } from "../sync";

import { findMainList } from "./context";
import { buildProposalChanges, isAlreadyListed, type Proposal } from "./proposals";
import { strings } from "./strings";

const { review } = strings;

function describeProposal(
  proposal: Proposal,
  records: Records,
  today: IsoDate,
  formatter: Formatter,
): Pick<RowProps, "title" | "subtitle" | "value"> {
  const formatDate = (date: IsoDate): string => formatter.formatRelativeDate(date, today, "short");
  const join = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(" · ");
  switch (proposal.type) {
    case "list_item":
      return {
        title: proposal.name,
        subtitle: isAlreadyListed(proposal, records)
          ? review.alreadyListed
          : (findMainList(records)?.name ?? review.newListName),
        value: proposal.quantity ?? undefined,
      };
    case "meal": {
      const planned = findMeal(records, proposal.date, proposal.slot);
      return {
        title: proposal.name,
        subtitle: join(
          formatDate(proposal.date),
          review.slots[proposal.slot],
          planned && review.replaces(planned.name),
        ),
      };
    }
    case "event": {
      const time = proposal.start_time
        ? formatter.formatLocalTime(`${proposal.date}T${proposal.start_time}`)
        : review.allDay;
      return { title: proposal.title, subtitle: join(formatDate(proposal.date), time, proposal.location) };
    }
    case "task":
      return {
        title: proposal.title,
        subtitle: join(review.task, proposal.due_date && formatDate(proposal.due_date)),
      };
  }
}

export function ProposalReview({
  answer,
  onClose,
}: {
  answer: Schemas["AssistantResponse"];
  onClose: () => void;
}): ReactElement {
  const records = useRecords();
  const mutate = useMutate();
  const today = useToday();
  const formatter = useFormatter();
  const { memberId } = useActiveHousehold();
  const { clock, createId } = useServices();
  const [selected, setSelected] = useState(() =>
    answer.proposals.filter((proposal) => !isAlreadyListed(proposal, records)),
  );

  function toggleProposal(toggled: Proposal): void {
    setSelected(
      answer.proposals.filter((proposal) => selected.includes(proposal) !== (proposal === toggled)),
    );
  }

  function applyProposals(): void {
    const changes = buildProposalChanges(selected, {
      records,
      memberId,
      createId,
      now: clock.getTime(),
      timeZone: formatter.region.timeZone,
    });
    mutate(changes);
    showToast(review.applied(selected.length), {
      label: commonStrings.undo,
      onPress: () => mutate(invertChanges(changes, records)),
    });
    onClose();
  }

  return (
    <>
      <Banner tone="secondary" icon="sparkles" title={answer.message} />
      {answer.proposals.length > 0 ? (
        <>
          <Section title={review.title}>
            <RowGroup>
              {answer.proposals.map((proposal, index) => (
                <Row
                  key={index}
                  role="checkbox"
                  isChecked={selected.includes(proposal)}
                  leading={<CheckMark isChecked={selected.includes(proposal)} />}
                  onPress={() => toggleProposal(proposal)}
                  {...describeProposal(proposal, records, today, formatter)}
                />
              ))}
            </RowGroup>
          </Section>
          <Button
            label={review.apply(selected.length)}
            isDisabled={selected.length === 0}
            onPress={applyProposals}
          />
        </>
      ) : null}
      <Button variant="outline" label={review.askAgain} onPress={onClose} />
    </>
  );
}
