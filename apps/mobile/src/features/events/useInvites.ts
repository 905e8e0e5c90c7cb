import type { Schemas } from "@mantel/api";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useActiveHousehold, useServices } from "../session";

import { getSeparateEventId, type OccurrenceReference, separateOccurrence } from "./series";
import { strings } from "./strings";

export type Invite = Schemas["Invite"];

const INVITES_PATH = "/api/households/{household_id}/events/{event_id}/invites";

interface Invites {
  list: UseQueryResult<Invite[]>;
  /** Creates a link and opens the share sheet. */
  create: UseMutationResult<Invite, Error, void>;
  share: UseMutationResult<void, Error, Invite>;
  revoke: UseMutationResult<void, Error, Invite>;
}

/** A link belongs to an event that does not repeat, so an occurrence of a series first becomes a separate event. */
export function useInvites(occurrence: OccurrenceReference): Invites {
  const { api, engine, householdId } = useActiveHousehold();
  const { sharing } = useServices();
  const queryClient = useQueryClient();
  const { event } = occurrence;
  const isRepeating = event.schedule.recurrence_rule !== null;
  const path = {
    household_id: householdId,
    event_id: isRepeating ? getSeparateEventId(occurrence) : event.id,
  };
  const queryKey = ["invites", path.event_id];

  async function updateList(update: (invites: Invite[]) => Invite[]): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Invite[]>(queryKey, (invites = []) => update(invites));
  }

  const list = useQuery({
    queryKey,
    async queryFn() {
      if (isRepeating) {
        return [];
      }
      // The server knows a new event only after it has been pushed.
      await engine.sync();
      return (await api.request("get", INVITES_PATH, { path })).invites;
    },
  });
  const share = useMutation({
    mutationFn: ({ url }: Invite) => sharing.shareText(strings.guests.shareMessage(event.title, url)),
  });
  const create = useMutation({
    async mutationFn() {
      engine.mutate(isRepeating ? separateOccurrence(occurrence) : []);
      await engine.sync();
      return api.request("post", INVITES_PATH, { path });
    },
    async onSuccess(invite) {
      await updateList((invites) => [...invites, invite]);
      share.mutate(invite);
    },
  });
  const revoke = useMutation({
    mutationFn: ({ id }: Invite) =>
      api.request("delete", `${INVITES_PATH}/{invite_id}`, { path: { ...path, invite_id: id } }),
    onSuccess: (_, { id }) => updateList((invites) => invites.filter((invite) => invite.id !== id)),
  });
  return { list, create, share, revoke };
}
