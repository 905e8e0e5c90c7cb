// Waits for the development server, and creates the demo household unless it exists.
import { createServerConnection, getErrorCode } from "@mantel/api";
import { convertToDate } from "@mantel/mobile/src/common/dates";

import { createHousehold } from "./household";
import { DEMO_LOGINS } from "./logins";
import { loadDemoRecords } from "./records";
import { waitForServer } from "./waitForServer";

async function loadDemo(): Promise<void> {
  const connection = createServerConnection(`http://127.0.0.1:${process.env.API_PORT ?? 8000}`);
  await waitForServer(connection.baseUrl);
  try {
    const household = await createHousehold(connection, DEMO_LOGINS);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await loadDemoRecords({ household, timeZone, today: convertToDate(Date.now(), timeZone) });
  } catch (error) {
    if (getErrorCode(error) !== "email_taken") {
      throw error;
    }
  }
  const { ana, ben } = DEMO_LOGINS;
  console.log(`Demo household: ${ana.email} or ${ben.email}, password ${ana.password}`);
}

void loadDemo();
