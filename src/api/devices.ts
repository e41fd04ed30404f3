import type { DeviceCredentials } from '../platform/pushGateway';
import { type ApiClient, createBearerHeaders, requestJson, requestNoContent } from './client';
import type { DeviceRegistration, Notification } from './schema';
import { notificationListSchema, notificationSchema } from './schemas/notifications';

type DeviceRequestOptions = {
  params: { path: { deviceId: string } };
  headers: Record<string, string>;
  signal: AbortSignal;
};

export function createDeviceOptions(
  { deviceId, deviceSecret }: DeviceCredentials,
  signal: AbortSignal,
): DeviceRequestOptions {
  return { params: { path: { deviceId } }, headers: createBearerHeaders(deviceSecret), signal };
}

export function putRegistration(
  api: ApiClient,
  credentials: DeviceCredentials,
  body: DeviceRegistration,
): Promise<void> {
  return requestNoContent(signal =>
    api.PUT('/devices/{deviceId}', { ...createDeviceOptions(credentials, signal), body }),
  );
}

export function deleteDevice(api: ApiClient, credentials: DeviceCredentials): Promise<void> {
  return requestNoContent(signal =>
    api.DELETE('/devices/{deviceId}', createDeviceOptions(credentials, signal)),
  );
}

export function fetchActiveNotifications(
  api: ApiClient,
  credentials: DeviceCredentials,
): Promise<Notification[]> {
  return requestJson(notificationListSchema, signal =>
    api.GET('/devices/{deviceId}/notifications', createDeviceOptions(credentials, signal)),
  );
}

export function postTestNotification(
  api: ApiClient,
  credentials: DeviceCredentials,
): Promise<Notification> {
  return requestJson(notificationSchema, signal =>
    api.POST('/devices/{deviceId}/notifications/test', createDeviceOptions(credentials, signal)),
  );
}
