import { Row, RowGroup, Section } from "@mantel/ui";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../common/navigation";
import { MedicineRow } from "../inventory";
import { OpenListRow } from "../lists";
import { CompactTaskRow } from "../tasks";

import { countRemaining, type HomeData } from "./homeData";
import { strings } from "./strings";

// Keeps medicines and lists within reach when tasks pile up.
const MAX_TASK_ROW_COUNT = 12;

export function RemainingSection({ data }: { data: HomeData }): ReactElement {
  const navigation = useAppNavigation();
  const count = countRemaining(data);
  const omittedTaskCount = data.tasks.length - MAX_TASK_ROW_COUNT;
  return (
    <Section title={strings.remaining} detail={count > 0 ? strings.remainingCount(count) : undefined}>
      <RowGroup isAnimated>
        {data.tasks.slice(0, MAX_TASK_ROW_COUNT).map((task) => (
          <CompactTaskRow key={task.id} task={task} />
        ))}
        {omittedTaskCount > 0 ? (
          <Row
            icon="checkmark-done-outline"
            title={strings.moreTasks(omittedTaskCount)}
            hasChevron
            onPress={() => navigation.navigate("Tasks")}
          />
        ) : null}
        {data.medicines.map((item) => (
          <MedicineRow key={item.id} item={item} />
        ))}
        {data.openLists.map((openList) => (
          <OpenListRow key={openList.list.id} {...openList} />
        ))}
        {count === 0 ? (
          <Row
            icon="checkmark-done-outline"
            title={strings.nothingRemaining.title}
            subtitle={strings.nothingRemaining.hint}
            hasChevron
            onPress={() => navigation.navigate("TaskEditor", {})}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
