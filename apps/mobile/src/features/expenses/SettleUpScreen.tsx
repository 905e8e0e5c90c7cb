import { deleteRecord, type SettlementRecord } from "@mantel/sync";
import {
  Button,
  EmptyState,
  Icon,
  IconTile,
  Inline,
  Row,
  RowGroup,
  SectionList,
  Sheet,
  showToast,
  Stack,
  StatusLine,
  SwipeToDelete,
  useIsCramped,
  useOverlays,
} from "@mantel/ui";
import { type ReactElement, useState } from "react";

import { StackScreen } from "../../common/StackScreen";
import { commonStrings } from "../../common/strings";
import { compareCodeUnits } from "../../common/text";
import { useForm } from "../../common/useEditor";
import { findMembers, MemberAvatar } from "../members";
import { useActiveHousehold, useFormatter, useToday } from "../session";
import { SyncStatus, useDeleteWithUndo, useTable } from "../sync";

import { Amount } from "./Amount";
import { AmountField } from "./AmountField";
import { checkAmount, formatAmountInput, parseAmountCents } from "./amounts";
import { proposeTransfers, type Transfer } from "./balances";
import { useBalances, useMemberName } from "./hooks";
import { recordSettlement } from "./settlements";
import { strings } from "./strings";

const labels = strings.settleUp;
const getSettlementKey = (settlement: SettlementRecord): string => settlement.id;

export function SettleUpScreen(): ReactElement {
  const transfers = useBalances().flatMap(({ currency, balances }) => proposeTransfers(balances, currency));
  const settlements = [...useTable("settlement").values()].sort((first, second) =>
    compareCodeUnits(second.date, first.date),
  );
  const members = useTable("member");
  const getMemberName = useMemberName();
  const isCramped = useIsCramped();
  const [selected, setSelected] = useState<Transfer>();
  const describeTransfer = ({ payerId, recipientId }: Transfer): string =>
    labels.transfer(getMemberName(payerId), getMemberName(recipientId));

  const header =
    transfers.length === 0 ? (
      <EmptyState motif="wallet" {...labels.settled} />
    ) : (
      <Stack gap="md">
        <StatusLine icon="swap-horizontal" text={labels.hint} />
        <RowGroup>
          {transfers.map((transfer, index) => {
            const [payer, recipient] = findMembers(members, [transfer.payerId, transfer.recipientId]).map(
              (member) => <MemberAvatar key={member.id} member={member} />,
            );
            return (
              <Row
                key={index}
                leading={
                  isCramped ? null : (
                    <Inline gap="xs" aria-hidden>
                      {payer}
                      <Icon name="arrow-forward" size={14} />
                      {recipient}
                    </Inline>
                  )
                }
                title={describeTransfer(transfer)}
                trailing={<Amount cents={transfer.amountCents} currency={transfer.currency} />}
                hasChevron
                onPress={() => setSelected(transfer)}
              />
            );
          })}
        </RowGroup>
      </Stack>
    );

  return (
    <StackScreen title={labels.title} toolbar={<SyncStatus />} isScrollable={false}>
      <SectionList
        header={header}
        sections={[{ key: "history", title: labels.history, items: settlements }]}
        getKey={getSettlementKey}
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
      />
      {selected ? (
        <Sheet title={describeTransfer(selected)} onClose={() => setSelected(undefined)}>
          <PaymentForm transfer={selected} onClose={() => setSelected(undefined)} />
        </Sheet>
      ) : null}
    </StackScreen>
  );
}

function PaymentForm({ transfer, onClose }: { transfer: Transfer; onClose: () => void }): ReactElement {
  const { engine } = useActiveHousehold();
  const today = useToday();
  // The id comes from the records as they were when the sheet opened, so that the other party's
  // record of the same payment, arriving meanwhile, merges with this one.
  const [stateAtOpening] = useState(() => engine.store.getState());
  const { draft, update, errors, validate } = useForm(
    () => ({ amount: formatAmountInput(transfer.amountCents) }),
    ({ amount }) => ({ amount: checkAmount(amount) }),
  );

  function recordPayment(): void {
    const amountCents = parseAmountCents(draft.amount);
    if (validate() && amountCents !== null) {
      const change = recordSettlement({ ...transfer, amountCents }, today, stateAtOpening);
      engine.mutate([change]);
      showToast(labels.recorded, {
        label: commonStrings.undo,
        onPress: () => engine.mutate([deleteRecord(change)]),
      });
      onClose();
    }
  }

  return (
    <>
      <AmountField
        currency={transfer.currency}
        value={draft.amount}
        onChangeText={(amount) => update({ amount })}
        error={errors.amount}
      />
      <Button label={labels.record} onPress={recordPayment} />
    </>
  );
}

function SettlementRow({ settlement }: { settlement: SettlementRecord }): ReactElement {
  const { showMenu } = useOverlays();
  const deleteWithUndo = useDeleteWithUndo();
  const getMemberName = useMemberName();
  const title = strings.paymentTitle(
    getMemberName(settlement.payer_id),
    getMemberName(settlement.recipient_id),
  );
  const deleteSettlement = (): void => deleteWithUndo([settlement], labels.deleted);
  return (
    <SwipeToDelete key={settlement.id} onDelete={deleteSettlement}>
      <Row
        leading={<IconTile icon="checkmark" tone="secondary" />}
        title={title}
        subtitle={useFormatter().formatRelativeDate(settlement.date, useToday())}
        trailing={<Amount cents={settlement.amount_cents} currency={settlement.currency} />}
        onPress={() =>
          showMenu({
            title,
            items: [
              { label: labels.delete, icon: "trash-outline", isDestructive: true, onPress: deleteSettlement },
            ],
          })
        }
      />
    </SwipeToDelete>
  );
}
