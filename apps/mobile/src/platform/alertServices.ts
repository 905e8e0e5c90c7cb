import type { AlarmService, Ringtone } from "./alarms/types";
import type { BackgroundTaskService } from "./backgroundTask/types";
import type { NotificationService } from "./notifications/types";
import type { PushGateway } from "./pushGateway/types";
import type { WidgetService } from "./widgets/types";

/** The device capabilities that reach the user while the app is closed. */
export interface AlertServices {
  widgets: WidgetService;
  alarms: AlarmService;
  ringtone: Ringtone;
  notifications: NotificationService;
  backgroundTask: BackgroundTaskService;
  pushGateway?: PushGateway;
}
