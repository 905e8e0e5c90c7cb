import { randomUUID } from "node:crypto";

import { ApiError, type Schemas } from "@mantel/api";
import { getAccentHex } from "@mantel/theme";

import { MemoryHousehold } from "./MemoryHousehold";
import type { MemoryServer, MemoryUser } from "./MemoryServer";
import type { RouteRequest } from "./router";

const HOUSEHOLD_PATH = "/api/households/{household_id}";

function replaceInviteCode(household: MemoryHousehold): void {
  household.writeFields("household", household.id, { invite_code: randomUUID().slice(0, 8).toUpperCase() });
}

export function addHouseholdRoutes(server: MemoryServer): void {
  function addMember(
    user: MemoryUser,
    household: MemoryHousehold,
    request: Omit<Schemas["JoinHouseholdRequest"], "invite_code">,
  ): Schemas["HouseholdMembership"] {
    if (user.membership) {
      throw new ApiError("already_in_household", 409);
    }
    const member_id = request.claimed_member_id ?? randomUUID();
    household.writeFields("member", member_id, {
      user_id: user.id,
      display_name: request.display_name,
      color: request.color ?? getAccentHex("teal"),
      receives_household_reminders: true,
      // Members who join within one millisecond still have an order.
      joined_at: new Date(server.getTime() - 1_000 + household.listRecords("member").length).toISOString(),
      removed_at: null,
    });
    user.membership = { household_id: household.id, member_id };
    return { id: household.id, member_id };
  }

  function removeMember(household: MemoryHousehold, memberId: string): void {
    [...server.users.values()]
      .filter((user) => user.membership?.member_id === memberId)
      .forEach((user) => (user.membership = null));
    household.writeFields("member", memberId, {
      user_id: null,
      removed_at: new Date(server.getTime()).toISOString(),
    });
    replaceInviteCode(household);
  }

  function findByInviteCode(typedCode: string): MemoryHousehold {
    const code = typedCode.replace(/[\s-]/g, "").toUpperCase();
    const household = [...server.households.values()].find(
      (candidate) => candidate.findFields("household", candidate.id)?.invite_code === code,
    );
    if (!household) {
      throw new ApiError("invite_code_not_found", 404);
    }
    return household;
  }

  function authorizeOwner(request: RouteRequest<unknown>): MemoryHousehold {
    const { household, memberId } = server.authorizeMember(request);
    if (household.findFields("household", household.id)?.owner_id !== memberId) {
      throw new ApiError("owner_only", 403);
    }
    return household;
  }

  server.addRoute("post", "/api/households", (request: RouteRequest<Schemas["CreateHouseholdRequest"]>) => {
    const household: MemoryHousehold = new MemoryHousehold(server.getTime, () =>
      server.signalHousehold(household.id),
    );
    const membership = addMember(server.authenticate(request).user, household, request.body);
    const { name, country } = request.body;
    household.writeFields("household", household.id, { name, country, owner_id: membership.member_id });
    household.writeFields("list", randomUUID(), {
      name: "Groceries",
      kind: "shopping",
      body: null,
      pinned: false,
    });
    replaceInviteCode(household);
    server.households.set(household.id, household);
    return membership;
  });

  server.addRoute(
    "post",
    "/api/households/join-preview",
    ({ body }: RouteRequest<Schemas["JoinPreviewRequest"]>) => {
      const household = findByInviteCode(body.invite_code);
      const members = household.listRecords("member").filter((member) => member.removed_at === null);
      return {
        name: household.findFields("household", household.id)?.name,
        claimable_members: members.filter((member) => member.user_id === null),
        used_colors: members.map((member) => member.color),
      };
    },
  );

  server.addRoute("post", "/api/households/join", (request: RouteRequest<Schemas["JoinHouseholdRequest"]>) =>
    addMember(server.authenticate(request).user, findByInviteCode(request.body.invite_code), request.body),
  );

  server.addRoute("post", `${HOUSEHOLD_PATH}/leave`, (request) => {
    const { household, memberId } = server.authorizeMember(request);
    removeMember(household, memberId);
  });

  server.addRoute("delete", `${HOUSEHOLD_PATH}/members/{member_id}`, (request) =>
    removeMember(authorizeOwner(request), request.path.member_id ?? ""),
  );

  server.addRoute(
    "put",
    `${HOUSEHOLD_PATH}/owner`,
    (request: RouteRequest<Schemas["TransferOwnershipRequest"]>) => {
      const household = authorizeOwner(request);
      household.writeFields("household", household.id, { owner_id: request.body.member_id });
    },
  );

  server.addRoute("post", `${HOUSEHOLD_PATH}/invite-code`, (request) =>
    replaceInviteCode(authorizeOwner(request)),
  );

  server.addRoute("delete", HOUSEHOLD_PATH, (request) => {
    server.households.delete(authorizeOwner(request).id);
    server.authenticate(request).user.membership = null;
  });

  server.addRoute(
    "post",
    `${HOUSEHOLD_PATH}/mutations`,
    (request: RouteRequest<Schemas["PushRequest"]>): Schemas["PushResponse"] => {
      const { household, memberId } = server.authorizeMember(request);
      if (request.body.mutations.flatMap(({ changes }) => changes).length > 500) {
        throw new ApiError("too_many_changes", 413);
      }
      return { rejections: household.push(request.body.mutations, memberId) };
    },
  );

  server.addRoute("get", `${HOUSEHOLD_PATH}/records`, (request) =>
    server.authorizeMember(request).household.pull(request.query.cursor),
  );
}
