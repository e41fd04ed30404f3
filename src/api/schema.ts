export interface paths {
  '/boundaries': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['BoundaryCollection'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/content': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['SharedContent'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/municipalities/{id}/content': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['MunicipalityContent'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/files/{id}': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/files': {
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: { content: { 'multipart/form-data': { file: string } } };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StoredFile'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/articles': {
    get: {
      parameters: {
        query?: { municipalityId?: string };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffArticle'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['CreateArticleRequest'] };
      };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffArticle'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/articles/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateArticleRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffArticle'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/risks': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CreateRiskRequest'] } };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Risk'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/risks/order': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['ReorderRequest'] } };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/risks/{id}': {
    delete: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/info-items': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['CreateInfoItemRequest'] };
      };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['InfoItem'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/info-items/order': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['ReorderRequest'] } };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/info-items/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateInfoItemRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['InfoItem'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/contacts': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['CreateContactRequest'] };
      };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Contact'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/contacts/order': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['ReorderRequest'] } };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/contacts/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateContactRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Contact'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/municipalities': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Municipality'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/municipalities/{id}/events': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Snapshot'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/municipalities/{id}/events/stream': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/devices/{deviceId}': {
    put: {
      parameters: { query?: never; header?: never; path: { deviceId: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['DeviceRegistration'] } };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path: { deviceId: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/devices/{deviceId}/notifications': {
    get: {
      parameters: { query?: never; header?: never; path: { deviceId: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Notification'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/devices/{deviceId}/notifications/stream': {
    get: {
      parameters: { query?: never; header?: never; path: { deviceId: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/devices/{deviceId}/notifications/test': {
    post: {
      parameters: { query?: never; header?: never; path: { deviceId: string }; cookie?: never };
      requestBody?: never;
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Notification'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/crisis': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CrisisRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['CrisisStatus'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/crisis/preview': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CrisisRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['NotificationPreview'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/reporting': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['ReportingRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['CrisisStatus'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/warnings': {
    get: {
      parameters: {
        query?: { municipalityId?: string };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffWarning'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['CreateWarningRequest'] };
      };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffWarning'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/warnings/preview': {
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['CreateWarningRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['NotificationPreview'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/warnings/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateWarningRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffWarning'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/warnings/{id}/preview': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateWarningRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['NotificationPreview'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/events': {
    get: {
      parameters: {
        query?: { status?: components['schemas']['EventStatus']; cursor?: string };
        header?: never;
        path: { id: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['EventPage'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CreateEventRequest'] } };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Event'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/events/preview': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CreateEventRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['NotificationPreview'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/events/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['EventWordingRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Event'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/events/{id}/updates': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['EventUpdateRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Event'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/events/{id}/updates/preview': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['EventUpdateRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['NotificationPreview'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/events/{id}/close': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CloseEventRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Event'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/events/{id}/close/preview': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['CloseEventRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['NotificationPreview'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/shelters': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['CreateShelterRequest'] };
      };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Shelter'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/shelters/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateShelterRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Shelter'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/shelters/{id}/status': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['ShelterStatusRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Shelter'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/statistics': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['SituationStatistics'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/devices/{deviceId}/reports/{reportId}': {
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: { deviceId: string; reportId: string };
        cookie?: never;
      };
      requestBody: {
        content: {
          'multipart/form-data': {
            themeId: components['schemas']['ThemeKey'];
            lat: number;
            lng: number;
            createdAt: string;
            note?: string | null;
            photo?: string | null;
          };
        };
      };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['DeviceReport'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: { deviceId: string; reportId: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/devices/{deviceId}/reports': {
    get: {
      parameters: { query?: never; header?: never; path: { deviceId: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['DeviceReport'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/reports/{id}/photo': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/reports/{id}/thumbnail': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/reports': {
    get: {
      parameters: {
        query?: {
          status?: components['schemas']['ReportStatus'];
          themeId?: components['schemas']['ThemeKey'];
          from?: string;
          to?: string;
          cursor?: string;
          limit?: number;
        };
        header?: never;
        path: { id: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffReportPage'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/reports.csv': {
    get: {
      parameters: {
        query?: {
          status?: components['schemas']['ReportStatus'];
          themeId?: components['schemas']['ThemeKey'];
          from?: string;
          to?: string;
          lang?: components['schemas']['Lang'];
        };
        header?: never;
        path: { id: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/reports/{id}': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffReport'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/reports/{id}/review': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['ReviewRequest'] } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffReport'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/reports/{id}/withdraw': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['WithdrawReportRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['StaffReport'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/sessions': {
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['SignInRequest'] } };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Session'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/sessions/cookie': {
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['SignInRequest'] } };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['CurrentSession'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/sessions/current': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['CurrentSession'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    delete: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/accounts': {
    get: {
      parameters: {
        query?: { municipalityId?: string };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Account'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['InviteRequest'] } };
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['PasswordLink'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/accounts/{id}': {
    put: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['UpdateAccountRequest'] };
      };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['Account'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/accounts/{id}/password-link': {
    post: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        201: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['PasswordLink'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/password': {
    put: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['ChangePasswordRequest'] };
      };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/password-resets': {
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: {
        content: { 'application/json': components['schemas']['PasswordResetRequest'] };
      };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/password-resets/confirm': {
    post: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody: { content: { 'application/json': components['schemas']['SetPasswordRequest'] } };
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/audit-log': {
    get: {
      parameters: {
        query?: {
          action?: components['schemas']['AuditAction'];
          actor?: string;
          from?: string;
          to?: string;
          cursor?: string;
          limit?: number;
        };
        header?: never;
        path: { id: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['AuditPage'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/municipalities/{id}/audit-log.csv': {
    get: {
      parameters: {
        query?: {
          action?: components['schemas']['AuditAction'];
          actor?: string;
          from?: string;
          to?: string;
          lang?: components['schemas']['Lang'];
        };
        header?: never;
        path: { id: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/admin-settings': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['AdminSettings'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/health/live': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/health/ready': {
    get: {
      parameters: { query?: never; header?: never; path?: never; cookie?: never };
      requestBody?: never;
      responses: {
        204: { headers: { [name: string]: unknown }; content?: never };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/warning-imports': {
    post: {
      parameters: { query?: { dryRun?: boolean }; header?: never; path?: never; cookie?: never };
      requestBody: { content: { 'multipart/form-data': { file: string } } };
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['WarningImportResult'] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/staff/warning-sources': {
    get: {
      parameters: {
        query?: { municipalityId?: string };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/json': components['schemas']['BulletinSourceStatus'][] };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/alerts/{municipalityId}': {
    get: {
      parameters: {
        query?: { lang?: components['schemas']['Lang'] };
        header?: never;
        path: { municipalityId: string };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/municipalities/{id}/feed.atom': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
  '/cap/{id}': {
    get: {
      parameters: { query?: never; header?: never; path: { id: string }; cookie?: never };
      requestBody?: never;
      responses: {
        200: {
          headers: { [name: string]: unknown };
          content: { 'application/octet-stream': string };
        };
        default: {
          headers: { [name: string]: unknown };
          content: { 'application/problem+json': components['schemas']['Problem'] };
        };
      };
    };
  };
}
export interface components {
  schemas: {
    Lang: 'fr' | 'en';
    LocalizedText: { fr: string; en: string | null };
    Problem: {
      type: string;
      title: string;
      status: number;
      code: string;
      detail: string;
      field?: string | null;
    };
    ThemeKey: 'natural' | 'technological' | 'health' | 'other';
    RiskTheme: {
      id: components['schemas']['ThemeKey'];
      key: components['schemas']['ThemeKey'];
      label: components['schemas']['LocalizedText'];
      icon: string;
    };
    ReflexSheet: { before: string[]; during: string[]; after: string[] };
    Article: {
      id: string;
      lang: components['schemas']['Lang'];
      themeId: components['schemas']['ThemeKey'];
      icon: string;
      title: string;
      summary: string;
      bodyMarkdown: string;
      reflexBefore: string[];
      reflexDuring: string[];
      reflexAfter: string[];
      imageUrls: string[];
      sourceArticleId: string | null;
      updatedAt: string;
    };
    Risk: {
      id: string;
      municipalityId: string;
      themeId: components['schemas']['ThemeKey'];
      icon: string;
      title: components['schemas']['LocalizedText'];
      summary: components['schemas']['LocalizedText'];
      articleId: string;
    };
    InfoItemType: 'riskDocument' | 'image' | 'notice';
    InfoItem: {
      id: string;
      municipalityId: string;
      type: components['schemas']['InfoItemType'];
      title: components['schemas']['LocalizedText'];
      text: components['schemas']['LocalizedText'] | null;
      url: string | null;
      fileId: string | null;
      sizeBytes: number | null;
      order: number;
      version: number;
    };
    ContactType: 'phone' | 'twitter' | 'facebook' | 'instagram' | 'website';
    Contact: {
      id: string;
      municipalityId: string;
      type: components['schemas']['ContactType'];
      label: components['schemas']['LocalizedText'];
      value: string;
      url: string;
      version: number;
    };
    SharedContent: {
      themes: components['schemas']['RiskTheme'][];
      articles: components['schemas']['Article'][];
    };
    MunicipalityContent: {
      risks: components['schemas']['Risk'][];
      articles: components['schemas']['Article'][];
      infoItems: components['schemas']['InfoItem'][];
      contacts: components['schemas']['Contact'][];
    };
    BoundaryGeometry:
      | { type: 'Polygon'; coordinates: number[][][] }
      | { type: 'MultiPolygon'; coordinates: number[][][][] };
    BoundaryProperties: { code: string; nom: string; codesPostaux: string[] };
    BoundaryFeature: {
      type: string;
      id: string;
      properties: components['schemas']['BoundaryProperties'];
      geometry: components['schemas']['BoundaryGeometry'];
    };
    BoundaryCollection: { type: string; features: components['schemas']['BoundaryFeature'][] };
    StoredFile: { id: string; url: string; contentType: string; sizeBytes: number };
    ArticleTranslation: {
      title: string;
      summary: string;
      bodyMarkdown: string;
      reflexSheet: components['schemas']['ReflexSheet'];
    };
    StaffArticle: {
      id: string;
      municipalityId: string | null;
      sourceArticleId: string | null;
      themeId: components['schemas']['ThemeKey'];
      icon: string;
      fr: components['schemas']['ArticleTranslation'];
      en: components['schemas']['ArticleTranslation'] | null;
      version: number;
      updatedAt: string;
    };
    CreateArticleRequest: {
      municipalityId?: string | null;
      sourceArticleId?: string | null;
      themeId: components['schemas']['ThemeKey'];
      icon: string;
      fr: components['schemas']['ArticleTranslation'];
      en?: components['schemas']['ArticleTranslation'] | null;
    };
    UpdateArticleRequest: {
      version: number;
      themeId: components['schemas']['ThemeKey'];
      icon: string;
      fr: components['schemas']['ArticleTranslation'];
      en?: components['schemas']['ArticleTranslation'] | null;
    };
    CreateRiskRequest: { articleId: string };
    ReorderRequest: { ids: string[] };
    CreateInfoItemRequest: {
      type: components['schemas']['InfoItemType'];
      title: components['schemas']['LocalizedText'];
      text?: components['schemas']['LocalizedText'] | null;
      fileId?: string | null;
    };
    UpdateInfoItemRequest: {
      version: number;
      title: components['schemas']['LocalizedText'];
      text?: components['schemas']['LocalizedText'] | null;
      fileId?: string | null;
    };
    CreateContactRequest: {
      type: components['schemas']['ContactType'];
      label: components['schemas']['LocalizedText'];
      value: string;
    };
    UpdateContactRequest: {
      version: number;
      type: components['schemas']['ContactType'];
      label: components['schemas']['LocalizedText'];
      value: string;
    };
    CrisisLevel: 'none' | 'watch' | 'active';
    WarningKind: 'weather' | 'forestFire';
    WarningLevel: 'green' | 'yellow' | 'orange' | 'red';
    Hazard:
      | 'wind'
      | 'rainFlood'
      | 'thunderstorm'
      | 'riverFlood'
      | 'snowIce'
      | 'heatwave'
      | 'extremeCold'
      | 'avalanche'
      | 'coastalFlood'
      | 'forestFire'
      | 'other';
    WarningSource: 'municipality' | 'vigilance' | 'forestWeather';
    EventCategory: 'weather' | 'technological' | 'natural' | 'health';
    EventStatus: 'open' | 'closed';
    Instruction:
      | 'stayInformed'
      | 'avoidArea'
      | 'shelterIndoors'
      | 'moveToHighGround'
      | 'prepareToEvacuate'
      | 'evacuate'
      | 'avoidTapWater';
    ShelterStatus: 'open' | 'full' | 'closed';
    Municipality: {
      id: string;
      name: components['schemas']['LocalizedText'];
      postalCodes: string[];
      timeZone: string;
      reportingEnabled: boolean;
      crisisActive: boolean;
      crisisLevel: components['schemas']['CrisisLevel'];
      isExercise: boolean;
      highestWarningLevel: components['schemas']['WarningLevel'] | null;
    };
    Warning: {
      id: string;
      municipalityId: string;
      kind: components['schemas']['WarningKind'];
      hazard: components['schemas']['Hazard'];
      level: components['schemas']['WarningLevel'];
      validFrom: string;
      validTo: string;
      source: components['schemas']['WarningSource'];
      issuedAt: string;
      articleId: string | null;
    };
    EventUpdate: {
      id: string;
      text: components['schemas']['LocalizedText'];
      severity: number;
      instruction: components['schemas']['Instruction'] | null;
      createdAt: string;
    };
    Event: {
      id: string;
      municipalityId: string;
      category: components['schemas']['EventCategory'];
      severity: number;
      title: components['schemas']['LocalizedText'];
      description: components['schemas']['LocalizedText'];
      instruction: components['schemas']['Instruction'] | null;
      lat: number;
      lng: number;
      radiusMeters: number | null;
      articleId: string | null;
      status: components['schemas']['EventStatus'];
      isExercise: boolean;
      startedAt: string;
      updatedAt: string;
      closedAt: string | null;
      updates: components['schemas']['EventUpdate'][];
    };
    Shelter: {
      id: string;
      municipalityId: string;
      name: string;
      address: string;
      lat: number;
      lng: number;
      isWheelchairAccessible: boolean;
      status: components['schemas']['ShelterStatus'];
      isExercise: boolean;
      version: number;
    };
    PublicReport: {
      id: string;
      themeId: components['schemas']['ThemeKey'];
      lat: number;
      lng: number;
      note: string | null;
      photoUrl: string | null;
      createdAt: string;
    };
    Snapshot: {
      municipalityId: string;
      revision: number;
      confirmedAt: string;
      crisisActive: boolean;
      crisisLevel: components['schemas']['CrisisLevel'];
      crisisChangedAt: string | null;
      isExercise: boolean;
      reportingEnabled: boolean;
      warnings: components['schemas']['Warning'][];
      events: components['schemas']['Event'][];
      reports: components['schemas']['PublicReport'][];
      shelters: components['schemas']['Shelter'][];
    };
    Heartbeat: { confirmedAt: string; serverTime: string };
    Topic: 'weather' | 'forestFire' | 'crisis' | 'technological';
    DeviceRegistration: {
      pushToken: string;
      lang: components['schemas']['Lang'];
      currentMunicipalityId?: string | null;
      topics: components['schemas']['Topic'][];
      followedMunicipalityIds?: string[];
    };
    NotificationKind: 'alert' | 'allClear' | 'test';
    NotificationChannel: 'quiet' | 'normal' | 'urgent';
    Notification: {
      id: string;
      kind: components['schemas']['NotificationKind'];
      eventId: string | null;
      warningId: string | null;
      municipalityId: string | null;
      municipalityIds: string[];
      topics: components['schemas']['Topic'][];
      channel: components['schemas']['NotificationChannel'];
      title: string;
      body: string;
      isExercise: boolean;
      createdAt: string;
      expiresAt: string | null;
    };
    CrisisRequest: {
      level: components['schemas']['CrisisLevel'];
      isExercise?: boolean;
      closeEventIds?: string[];
    };
    ReportingRequest: { enabled: boolean };
    CrisisStatus: {
      crisisLevel: components['schemas']['CrisisLevel'];
      crisisActive: boolean;
      isExercise: boolean;
      reportingEnabled: boolean;
    };
    NotificationText: { title: string; body: string };
    NotificationPreview: {
      willNotify: boolean;
      isMapped: boolean;
      deviceCount: number;
      channel: components['schemas']['NotificationChannel'] | null;
      fr: components['schemas']['NotificationText'] | null;
      en: components['schemas']['NotificationText'] | null;
    };
    StaffWarning: {
      id: string;
      municipalityIds: string[];
      kind: components['schemas']['WarningKind'];
      hazard: components['schemas']['Hazard'];
      level: components['schemas']['WarningLevel'];
      validFrom: string;
      validTo: string;
      source: components['schemas']['WarningSource'];
      issuedAt: string;
      isEditable: boolean;
      version: number;
    };
    CreateWarningRequest: {
      municipalityIds: string[];
      kind: components['schemas']['WarningKind'];
      hazard: components['schemas']['Hazard'];
      level: components['schemas']['WarningLevel'];
      validFrom: string;
      validTo: string;
    };
    UpdateWarningRequest: {
      version: number;
      level: components['schemas']['WarningLevel'];
      validFrom: string;
      validTo: string;
    };
    CreateEventRequest: {
      id: string;
      category: components['schemas']['EventCategory'];
      severity: number;
      title: components['schemas']['LocalizedText'];
      description: components['schemas']['LocalizedText'];
      lat: number;
      lng: number;
      instruction?: components['schemas']['Instruction'] | null;
      radiusMeters?: number | null;
      articleId?: string | null;
    };
    EventUpdateRequest: {
      id?: string | null;
      updateText: components['schemas']['LocalizedText'];
      severity?: number | null;
      instruction?: components['schemas']['Instruction'] | null;
      radiusMeters?: number | null;
    };
    EventWordingRequest: {
      title: components['schemas']['LocalizedText'];
      description: components['schemas']['LocalizedText'];
      expectedUpdatedAt?: string | null;
    };
    CloseEventRequest: { updateText?: components['schemas']['LocalizedText'] | null };
    EventPage: { items: components['schemas']['Event'][]; nextCursor: string | null };
    CreateShelterRequest: {
      name: string;
      address: string;
      lat: number;
      lng: number;
      isWheelchairAccessible: boolean;
    };
    UpdateShelterRequest: {
      version: number;
      name: string;
      address: string;
      lat: number;
      lng: number;
      isWheelchairAccessible: boolean;
    };
    ShelterStatusRequest: { status: components['schemas']['ShelterStatus'] };
    SituationStatistics: {
      registeredDeviceCount: number;
      connectedDeviceCount: number;
      pendingReportCount: number;
    };
    ReportStatus: 'pending' | 'accepted' | 'rejected';
    DeviceReport: {
      id: string;
      municipalityId: string;
      themeId: components['schemas']['ThemeKey'];
      lat: number;
      lng: number;
      note: string | null;
      photoUrl: string | null;
      status: components['schemas']['ReportStatus'];
      rejectReason: string | null;
      createdAt: string;
    };
    StaffReport: {
      id: string;
      municipalityId: string;
      themeId: components['schemas']['ThemeKey'];
      lat: number;
      lng: number;
      note: string | null;
      photoUrl: string | null;
      thumbnailUrl: string | null;
      status: components['schemas']['ReportStatus'];
      rejectReason: string | null;
      createdAt: string;
      receivedAt: string;
      reviewedAt: string | null;
      reviewedBy: string | null;
      nearbyReportCount: number;
    };
    StaffReportPage: {
      items: components['schemas']['StaffReport'][];
      nextCursor: string | null;
      totalCount: number;
    };
    ReviewDecision: 'accepted' | 'rejected';
    ReviewRequest: {
      status: components['schemas']['ReviewDecision'];
      rejectReason?: string | null;
    };
    WithdrawReportRequest: { rejectReason: string };
    Role: 'agent' | 'editor' | 'admin';
    Account: {
      id: string;
      identifier: string;
      email: string | null;
      role: components['schemas']['Role'];
      municipalityId: string | null;
      isDisabled: boolean;
      hasPassword: boolean;
    };
    SignInRequest: { identifier: string; password: string };
    Session: { token: string; expiresAt: string; account: components['schemas']['Account'] };
    CurrentSession: { expiresAt: string; account: components['schemas']['Account'] };
    InviteRequest: {
      identifier: string;
      email?: string | null;
      role: components['schemas']['Role'];
      municipalityId?: string | null;
    };
    UpdateAccountRequest: {
      email?: string | null;
      role: components['schemas']['Role'];
      municipalityId?: string | null;
      isDisabled: boolean;
    };
    PasswordLink: {
      account: components['schemas']['Account'];
      url: string | null;
      expiresAt: string;
    };
    ChangePasswordRequest: { currentPassword: string; newPassword: string };
    PasswordResetRequest: { identifier: string };
    SetPasswordRequest: { token: string; password: string };
    AuditAction:
      | 'crisisLevelChanged'
      | 'reportingChanged'
      | 'warningPublished'
      | 'warningUpdated'
      | 'warningWithdrawn'
      | 'warningsImported'
      | 'eventPublished'
      | 'eventUpdated'
      | 'eventClosed'
      | 'reportAccepted'
      | 'reportRejected'
      | 'reportWithdrawn'
      | 'articleSaved'
      | 'articleDeleted'
      | 'riskAdded'
      | 'riskRemoved'
      | 'contentReordered'
      | 'infoItemSaved'
      | 'infoItemDeleted'
      | 'contactSaved'
      | 'contactDeleted'
      | 'shelterSaved'
      | 'shelterStatusChanged'
      | 'shelterDeleted'
      | 'accountInvited'
      | 'accountUpdated'
      | 'passwordLinkCreated'
      | 'passwordChanged';
    AuditEntry: {
      id: number;
      createdAt: string;
      actor: string | null;
      action: components['schemas']['AuditAction'];
      summary: components['schemas']['LocalizedText'];
      isExercise: boolean;
    };
    AuditPage: { items: components['schemas']['AuditEntry'][]; nextCursor: string | null };
    AdminSettings: {
      mapTileUrl: string | null;
      mapTileAttribution: string | null;
      isMailEnabled: boolean;
      timeZone: string;
    };
    ImportStatus: 'created' | 'updated' | 'unchanged' | 'withdrawn' | 'expired';
    ImportedWarning: {
      municipalityId: string;
      kind: components['schemas']['WarningKind'];
      hazard: components['schemas']['Hazard'];
      level: components['schemas']['WarningLevel'];
      validFrom: string;
      validTo: string;
      importStatus: components['schemas']['ImportStatus'];
      willNotify: boolean;
    };
    WarningImportResult: {
      source: components['schemas']['WarningSource'];
      issuedAt: string;
      warnings: components['schemas']['ImportedWarning'][];
      notifiedDeviceCount: number;
    };
    BulletinSourceStatus: {
      source: components['schemas']['WarningSource'];
      issuedAt: string | null;
      coveredUntil: string | null;
      isLapsed: boolean;
    };
  };
}
export type Lang = components['schemas']['Lang'];
export type LocalizedText = components['schemas']['LocalizedText'];
export type Problem = components['schemas']['Problem'];
export type ThemeKey = components['schemas']['ThemeKey'];
export type RiskTheme = components['schemas']['RiskTheme'];
export type ReflexSheet = components['schemas']['ReflexSheet'];
export type Article = components['schemas']['Article'];
export type Risk = components['schemas']['Risk'];
export type InfoItemType = components['schemas']['InfoItemType'];
export type InfoItem = components['schemas']['InfoItem'];
export type ContactType = components['schemas']['ContactType'];
export type Contact = components['schemas']['Contact'];
export type SharedContent = components['schemas']['SharedContent'];
export type MunicipalityContent = components['schemas']['MunicipalityContent'];
export type BoundaryGeometry = components['schemas']['BoundaryGeometry'];
export type BoundaryProperties = components['schemas']['BoundaryProperties'];
export type BoundaryFeature = components['schemas']['BoundaryFeature'];
export type BoundaryCollection = components['schemas']['BoundaryCollection'];
export type StoredFile = components['schemas']['StoredFile'];
export type ArticleTranslation = components['schemas']['ArticleTranslation'];
export type StaffArticle = components['schemas']['StaffArticle'];
export type CreateArticleRequest = components['schemas']['CreateArticleRequest'];
export type UpdateArticleRequest = components['schemas']['UpdateArticleRequest'];
export type CreateRiskRequest = components['schemas']['CreateRiskRequest'];
export type ReorderRequest = components['schemas']['ReorderRequest'];
export type CreateInfoItemRequest = components['schemas']['CreateInfoItemRequest'];
export type UpdateInfoItemRequest = components['schemas']['UpdateInfoItemRequest'];
export type CreateContactRequest = components['schemas']['CreateContactRequest'];
export type UpdateContactRequest = components['schemas']['UpdateContactRequest'];
export type CrisisLevel = components['schemas']['CrisisLevel'];
export type WarningKind = components['schemas']['WarningKind'];
export type WarningLevel = components['schemas']['WarningLevel'];
export type Hazard = components['schemas']['Hazard'];
export type WarningSource = components['schemas']['WarningSource'];
export type EventCategory = components['schemas']['EventCategory'];
export type EventStatus = components['schemas']['EventStatus'];
export type Instruction = components['schemas']['Instruction'];
export type ShelterStatus = components['schemas']['ShelterStatus'];
export type Municipality = components['schemas']['Municipality'];
export type Warning = components['schemas']['Warning'];
export type EventUpdate = components['schemas']['EventUpdate'];
export type Event = components['schemas']['Event'];
export type Shelter = components['schemas']['Shelter'];
export type PublicReport = components['schemas']['PublicReport'];
export type Snapshot = components['schemas']['Snapshot'];
export type Heartbeat = components['schemas']['Heartbeat'];
export type Topic = components['schemas']['Topic'];
export type DeviceRegistration = components['schemas']['DeviceRegistration'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type NotificationChannel = components['schemas']['NotificationChannel'];
export type Notification = components['schemas']['Notification'];
export type CrisisRequest = components['schemas']['CrisisRequest'];
export type ReportingRequest = components['schemas']['ReportingRequest'];
export type CrisisStatus = components['schemas']['CrisisStatus'];
export type NotificationText = components['schemas']['NotificationText'];
export type NotificationPreview = components['schemas']['NotificationPreview'];
export type StaffWarning = components['schemas']['StaffWarning'];
export type CreateWarningRequest = components['schemas']['CreateWarningRequest'];
export type UpdateWarningRequest = components['schemas']['UpdateWarningRequest'];
export type CreateEventRequest = components['schemas']['CreateEventRequest'];
export type EventUpdateRequest = components['schemas']['EventUpdateRequest'];
export type EventWordingRequest = components['schemas']['EventWordingRequest'];
export type CloseEventRequest = components['schemas']['CloseEventRequest'];
export type EventPage = components['schemas']['EventPage'];
export type CreateShelterRequest = components['schemas']['CreateShelterRequest'];
export type UpdateShelterRequest = components['schemas']['UpdateShelterRequest'];
export type ShelterStatusRequest = components['schemas']['ShelterStatusRequest'];
export type SituationStatistics = components['schemas']['SituationStatistics'];
export type ReportStatus = components['schemas']['ReportStatus'];
export type DeviceReport = components['schemas']['DeviceReport'];
export type StaffReport = components['schemas']['StaffReport'];
export type StaffReportPage = components['schemas']['StaffReportPage'];
export type ReviewDecision = components['schemas']['ReviewDecision'];
export type ReviewRequest = components['schemas']['ReviewRequest'];
export type WithdrawReportRequest = components['schemas']['WithdrawReportRequest'];
export type Role = components['schemas']['Role'];
export type Account = components['schemas']['Account'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type Session = components['schemas']['Session'];
export type CurrentSession = components['schemas']['CurrentSession'];
export type InviteRequest = components['schemas']['InviteRequest'];
export type UpdateAccountRequest = components['schemas']['UpdateAccountRequest'];
export type PasswordLink = components['schemas']['PasswordLink'];
export type ChangePasswordRequest = components['schemas']['ChangePasswordRequest'];
export type PasswordResetRequest = components['schemas']['PasswordResetRequest'];
export type SetPasswordRequest = components['schemas']['SetPasswordRequest'];
export type AuditAction = components['schemas']['AuditAction'];
export type AuditEntry = components['schemas']['AuditEntry'];
export type AuditPage = components['schemas']['AuditPage'];
export type AdminSettings = components['schemas']['AdminSettings'];
export type ImportStatus = components['schemas']['ImportStatus'];
export type ImportedWarning = components['schemas']['ImportedWarning'];
export type WarningImportResult = components['schemas']['WarningImportResult'];
export type BulletinSourceStatus = components['schemas']['BulletinSourceStatus'];
