import type { Schemas } from "@mantel/api";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { DateRange } from "../../common/dates";
import { useActiveHousehold, useServices } from "../session";
import { useHousehold, useIsOffline } from "../sync";

import type { HolidayNames } from "./calendarDays";

type Holiday = Schemas["Holiday"];

/** Shows the stored table at once, and replaces it with the server's once per launch. A failure shows nothing. */
function useYearHolidays(year: number): Holiday[] | undefined {
  const { storage } = useServices();
  const { api, storagePrefix } = useActiveHousehold();
  const { country } = useHousehold();
  const isOffline = useIsOffline();
  const storageKey = `${storagePrefix}holidays/${country}/${year}`;
  const options = { staleTime: Infinity, gcTime: Infinity };

  const stored = useQuery({
    ...options,
    queryKey: ["storedHolidays", storageKey],
    queryFn: async () => JSON.parse((await storage.getItem(storageKey)) ?? "[]") as Holiday[],
  });
  const fetched = useQuery({
    ...options,
    queryKey: ["holidays", storageKey],
    enabled: !isOffline,
    async queryFn() {
      const { holidays } = await api.request("get", "/api/holidays/{country}/{year}", {
        path: { country, year },
      });
      // Without storage, the table still serves until the app closes.
      await storage.setItem(storageKey, JSON.stringify(holidays)).catch(() => undefined);
      return holidays;
    },
  });
  return fetched.data ?? stored.data;
}

/** Returns the household's public holidays in the one or two years that `range` touches. */
export function useHolidays({ startDate, endDate }: DateRange): HolidayNames {
  const firstYear = useYearHolidays(Number(startDate.slice(0, 4)));
  const lastYear = useYearHolidays(Number(endDate.slice(0, 4)));
  return useMemo(
    () => new Map([...(firstYear ?? []), ...(lastYear ?? [])].map(({ date, name }) => [date, name])),
    [firstYear, lastYear],
  );
}
