// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
  '/admin-settings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the public settings that the back office needs before sign-in. */
    get: operations['get_admin_settings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/alerts/{municipalityId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Shows the alerts of a municipality as a page with no script. */
    get: operations['get_public_page'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/boundaries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the boundaries of all municipalities */
    get: operations['get_boundaries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/cap/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one CAP 1.2 message, in French and English. */
    get: operations['get_cap_message'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/content': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the themes and the shared articles */
    get: operations['get_shared_content'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a registration, and retargets the device's open stream. */
    put: operations['register_device'];
    post?: never;
    /** Deletes the registration and its unreviewed reports, and unlinks its other reports. */
    delete: operations['delete_device'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the active notifications of a device, the most urgent first. */
    get: operations['list_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/notifications/stream': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Sends the event `notifications`, with the whole active list, on connection and on each change,
     *     and the event `heartbeat` at least every 25 seconds.
     */
    get: operations['stream_notifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/notifications/test': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sends a notification to this device only. It replaces the previous test notification. */
    post: operations['send_test_notification'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the device's newest 200 reports */
    get: operations['list_device_reports'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/reports/{reportId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Send a report */
    put: operations['submit_report'];
    post?: never;
    /** Delete a report that is pending or not yet received */
    delete: operations['delete_report'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/files/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download a file */
    get: operations['get_file'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/live': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Succeeds while the process answers requests. */
    get: operations['check_liveness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/ready': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Succeeds while this replica can confirm its snapshots against PostgreSQL. */
    get: operations['check_readiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/municipalities': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists all municipalities with their status, in id order. */
    get: operations['list_municipalities'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/municipalities/{id}/content': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the risks, articles, info items and contacts of a municipality */
    get: operations['get_municipality_content'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/municipalities/{id}/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Returns the snapshot. The `X-Confirmed-At` header, on a 304 too, tells when this replica last
     *     checked it against PostgreSQL.
     */
    get: operations['get_snapshot'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/municipalities/{id}/events/stream': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Sends the event `snapshot` on connection and on each change, and the event `heartbeat` at least
     *     every 25 seconds.
     */
    get: operations['stream_snapshot'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/municipalities/{id}/feed.atom': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the CAP messages of the last 7 days, and the latest one of each open event. */
    get: operations['get_cap_feed'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/password-resets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mails a reset link. The response is the same for every identifier. */
    post: operations['request_password_reset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/password-resets/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Uses a password link, and ends the account's sessions. */
    post: operations['set_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{id}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get the photo of a report
     * @description Public once the report is accepted. Otherwise it needs the author's device secret, or a session
     *     of the municipality's staff.
     */
    get: operations['get_report_photo'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports/{id}/thumbnail': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the thumbnail of a report, under the same conditions as its photo */
    get: operations['get_report_thumbnail'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns a bearer token that is valid for 12 hours. */
    post: operations['sign_in'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/cookie': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Stores both tokens in HttpOnly cookies. Requires `X-Requested-With: vigie-admin`. */
    post: operations['sign_in_with_cookie'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/current': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['get_current_session'];
    put?: never;
    post?: never;
    delete: operations['sign_out'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/accounts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['list_accounts'];
    put?: never;
    /** Creates an account with no password, and the link that sets it. */
    post: operations['invite_account'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/accounts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Disabling an account or changing its municipality ends its sessions. */
    put: operations['update_account'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/accounts/{id}/password-link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replaces the account's password links with a new one. */
    post: operations['create_password_link'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/articles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the shared articles, and those of one municipality */
    get: operations['list_articles'];
    put?: never;
    /** Create an article, or a municipality's copy of a shared one */
    post: operations['create_article'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/articles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace an article */
    put: operations['update_article'];
    post?: never;
    /** Delete a municipality's article */
    delete: operations['delete_article'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/contacts/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace a contact */
    put: operations['update_contact'];
    post?: never;
    /** Delete a contact */
    delete: operations['delete_contact'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Corrects the title and description of an open event, without a new notification. */
    put: operations['reword_event'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{id}/close': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Closes an event, with an all-clear if it was notified. */
    post: operations['close_event'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{id}/close/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Tells what closing this event would send. */
    post: operations['preview_event_closing'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{id}/updates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a dated update. A higher severity or a different instruction notifies. */
    post: operations['add_event_update'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{id}/updates/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Tells what this update would send. */
    post: operations['preview_event_update'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/files': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload a PDF, JPEG or PNG file of at most 50 MiB for an info item or an article */
    post: operations['upload_file'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/info-items/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Replace an info item */
    put: operations['update_info_item'];
    post?: never;
    /** Delete an info item */
    delete: operations['delete_info_item'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/audit-log': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the entries, newest first. */
    get: operations['list_audit_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/audit-log.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['export_audit_log'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/contacts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add a contact at the end of a municipality's list */
    post: operations['create_contact'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/contacts/order': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set the order of a municipality's contacts */
    put: operations['reorder_contacts'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/crisis': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Sets the crisis level, and starts or ends an exercise. */
    put: operations['set_crisis_level'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/crisis/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns one preview for each notification that this change would send. */
    post: operations['preview_crisis_level'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the events of a municipality, newest first. */
    get: operations['list_events'];
    put?: never;
    /** Publishes an event. A replay of the same `id` answers 200 with the stored event. */
    post: operations['publish_event'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/events/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Tells what publishing this event would send. */
    post: operations['preview_event'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/info-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add an info item at the end of a municipality's list */
    post: operations['create_info_item'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/info-items/order': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set the order of a municipality's info items */
    put: operations['reorder_info_items'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/reporting': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Enables or disables reports from residents. */
    put: operations['set_reporting'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a municipality's reports, newest received first */
    get: operations['list_reports'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/reports.csv': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Export a municipality's reports as CSV */
    get: operations['export_reports'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/risks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add a risk at the end of a municipality's list */
    post: operations['create_risk'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/risks/order': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set the order of a municipality's risks */
    put: operations['reorder_risks'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/shelters': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Creates a closed shelter. The snapshot lists all shelters. */
    post: operations['create_shelter'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/municipalities/{id}/statistics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the figures of the back office's situation page. */
    get: operations['get_statistics'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Changes the caller's password and ends their other sessions. */
    put: operations['change_password'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a report */
    get: operations['get_report'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reports/{id}/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Accept or reject a pending report
     * @description The first review wins. A later one gets `alreadyReviewed`, whose detail names the decision.
     */
    post: operations['review_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reports/{id}/withdraw': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Withdraw an accepted report, which makes it rejected and its photo private */
    post: operations['withdraw_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/risks/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a risk, which later imports do not add again */
    delete: operations['delete_risk'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/shelters/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Changes the details of a shelter, and keeps its status. */
    put: operations['update_shelter'];
    post?: never;
    /** Deletes a shelter. */
    delete: operations['delete_shelter'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/shelters/{id}/status': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Marks a shelter as open, full or closed. */
    put: operations['set_shelter_status'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/warning-imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Imports a vigilance map or a Météo des forêts file of at most 32 MiB. Only an admin may, because
     *     a bulletin changes every municipality of its départements.
     */
    post: operations['import_warnings'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/warning-sources': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Tells how recent the last bulletin of each source is. */
    get: operations['list_warning_sources'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/warnings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the current and upcoming warnings within the caller's scope, the highest level first. */
    get: operations['list_warnings'];
    put?: never;
    /** Publishes a warning. A replay of the same `id` answers 200 with the stored warning. */
    post: operations['publish_warning'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/warnings/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Tells what publishing this warning would send. */
    post: operations['preview_warning'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/warnings/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Changes the level or the period of a warning. Only a higher level notifies. */
    put: operations['update_warning'];
    post?: never;
    /** Withdraws a warning from all its municipalities. */
    delete: operations['withdraw_warning'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/warnings/{id}/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Tells what this change to a warning would send. */
    post: operations['preview_warning_update'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Account: {
      email: string | null;
      /** @description False until the invitation is accepted. */
      hasPassword: boolean;
      /** Format: uuid */
      id: string;
      identifier: string;
      isDisabled: boolean;
      /** @description Null for an admin. */
      municipalityId: string | null;
      role: components['schemas']['Role'];
    };
    AdminSettings: {
      isMailEnabled: boolean;
      mapTileAttribution: string | null;
      mapTileUrl: string | null;
      timeZone: string;
    };
    /** @description An article in one language. */
    Article: {
      bodyMarkdown: string;
      icon: string;
      id: string;
      imageUrls: string[];
      lang: components['schemas']['Lang'];
      reflexAfter: string[];
      reflexBefore: string[];
      reflexDuring: string[];
      /** @description The shared article that this one replaces wherever it is linked. */
      sourceArticleId: string | null;
      summary: string;
      themeId: components['schemas']['ThemeKey'];
      title: string;
      /** Format: date-time */
      updatedAt: string;
    };
    ArticleTranslation: {
      bodyMarkdown: string;
      reflexSheet: components['schemas']['ReflexSheet'];
      summary: string;
      title: string;
    };
    /** @enum {string} */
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
      action: components['schemas']['AuditAction'];
      /** @description The account's identifier, or null for the command line. */
      actor: string | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: int64 */
      id: number;
      isExercise: boolean;
      summary: components['schemas']['LocalizedText'];
    };
    AuditPage: {
      items: components['schemas']['AuditEntry'][];
      nextCursor: string | null;
    };
    /** @description A GeoJSON FeatureCollection, sorted by code. A point on a shared edge belongs to the lowest code. */
    BoundaryCollection: {
      features: components['schemas']['BoundaryFeature'][];
      type: string;
    };
    BoundaryFeature: {
      geometry: components['schemas']['BoundaryGeometry'];
      id: string;
      properties: components['schemas']['BoundaryProperties'];
      type: string;
    };
    /** @description A GeoJSON geometry. Each polygon is its outer ring, followed by its holes. */
    BoundaryGeometry:
      | {
          coordinates: number[][][];
          /** @enum {string} */
          type: 'Polygon';
        }
      | {
          coordinates: number[][][][];
          /** @enum {string} */
          type: 'MultiPolygon';
        };
    /** @description Named as in the imported file, so that the app reads its bundled copy with the same code. */
    BoundaryProperties: {
      code: string;
      codesPostaux: string[];
      nom: string;
    };
    BulletinSourceStatus: {
      /** Format: date-time */
      coveredUntil: string | null;
      /** @description True once `coveredUntil` has passed. */
      isLapsed: boolean;
      /**
       * Format: date-time
       * @description Null if no bulletin of this source was ever imported.
       */
      issuedAt: string | null;
      source: components['schemas']['WarningSource'];
    };
    ChangePasswordRequest: {
      currentPassword: string;
      /** @description 12 to 128 characters. */
      newPassword: string;
    };
    CloseEventRequest: {
      updateText?: components['schemas']['LocalizedText'] | null;
    };
    Contact: {
      /** Format: uuid */
      id: string;
      label: components['schemas']['LocalizedText'];
      municipalityId: string;
      type: components['schemas']['ContactType'];
      /** @description A `tel:`, `http:` or `https:` URL. */
      url: string;
      /** @description The display form. */
      value: string;
      /** Format: int32 */
      version: number;
    };
    /** @enum {string} */
    ContactType: 'phone' | 'twitter' | 'facebook' | 'instagram' | 'website';
    CreateArticleRequest: {
      en?: components['schemas']['ArticleTranslation'] | null;
      fr: components['schemas']['ArticleTranslation'];
      icon: string;
      /** @description Absent for a shared article. */
      municipalityId?: string | null;
      /** @description Makes the article the municipality's copy of this shared one. */
      sourceArticleId?: string | null;
      themeId: components['schemas']['ThemeKey'];
    };
    CreateContactRequest: {
      label: components['schemas']['LocalizedText'];
      type: components['schemas']['ContactType'];
      /** @description A phone number, a handle or a URL, as people type them. */
      value: string;
    };
    CreateEventRequest: {
      articleId?: string | null;
      category: components['schemas']['EventCategory'];
      description: components['schemas']['LocalizedText'];
      /**
       * @description Whether the author saw an exercise in progress. A mismatch gives `versionConflict`, so that
       *     a draft written for an exercise is never published as real, or the reverse.
       */
      expectedIsExercise?: boolean | null;
      /**
       * Format: uuid
       * @description Chosen by the client. Sending it again returns the stored event.
       */
      id: string;
      instruction?: components['schemas']['Instruction'] | null;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      /** Format: int32 */
      radiusMeters?: number | null;
      /** Format: int32 */
      severity: number;
      title: components['schemas']['LocalizedText'];
    };
    CreateInfoItemRequest: {
      /**
       * Format: uuid
       * @description Required for a risk document and for an image.
       */
      fileId?: string | null;
      text?: components['schemas']['LocalizedText'] | null;
      title: components['schemas']['LocalizedText'];
      type: components['schemas']['InfoItemType'];
    };
    CreateRiskRequest: {
      articleId: string;
    };
    CreateShelterRequest: {
      address: string;
      isWheelchairAccessible: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      name: string;
    };
    CreateWarningRequest: {
      hazard: components['schemas']['Hazard'];
      /**
       * Format: uuid
       * @description A client UUID, which makes the request idempotent.
       */
      id?: string | null;
      kind: components['schemas']['WarningKind'];
      level: components['schemas']['WarningLevel'];
      municipalityIds: string[];
      validFrom: components['schemas']['Timestamp'];
      validTo: components['schemas']['Timestamp'];
    };
    /** @enum {string} */
    CrisisLevel: 'none' | 'watch' | 'active';
    CrisisRequest: {
      /** @description The events to close with this change. The others stay open. */
      closeEventIds?: string[];
      /** @description An exercise in progress ends if this is false or absent, or if `level` is `none`. */
      isExercise?: boolean;
      level: components['schemas']['CrisisLevel'];
    };
    CrisisStatus: {
      crisisActive: boolean;
      crisisLevel: components['schemas']['CrisisLevel'];
      isExercise: boolean;
      reportingEnabled: boolean;
    };
    CurrentSession: {
      account: components['schemas']['Account'];
      /** Format: date-time */
      expiresAt: string;
    };
    DeviceRegistration: {
      currentMunicipalityId?: string | null;
      /** @description At most 5. */
      followedMunicipalityIds?: string[];
      lang: components['schemas']['Lang'];
      pushToken: string;
      topics: components['schemas']['Topic'][];
    };
    /** @description A report, as its author sees it. */
    DeviceReport: components['schemas']['PublicReport'] & {
      municipalityId: string;
      rejectReason: string | null;
      status: components['schemas']['ReportStatus'];
    };
    Event: {
      articleId: string | null;
      category: components['schemas']['EventCategory'];
      /** Format: date-time */
      closedAt: string | null;
      description: components['schemas']['LocalizedText'];
      /** Format: uuid */
      id: string;
      instruction: components['schemas']['Instruction'] | null;
      isExercise: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      municipalityId: string;
      /** Format: int32 */
      radiusMeters: number | null;
      /**
       * Format: int32
       * @description From 1 (minor) to 4 (extreme).
       */
      severity: number;
      /** Format: date-time */
      startedAt: string;
      status: components['schemas']['EventStatus'];
      title: components['schemas']['LocalizedText'];
      /** Format: date-time */
      updatedAt: string;
      /** @description The latest 100, newest first. */
      updates: components['schemas']['EventUpdate'][];
    };
    /** @enum {string} */
    EventCategory: 'weather' | 'technological' | 'natural' | 'health';
    EventPage: {
      items: components['schemas']['Event'][];
      nextCursor: string | null;
    };
    /** @enum {string} */
    EventStatus: 'open' | 'closed';
    /** @description `severity` and `instruction` are those of the event after the update. */
    EventUpdate: {
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      instruction: components['schemas']['Instruction'] | null;
      /** Format: int32 */
      severity: number;
      text: components['schemas']['LocalizedText'];
    };
    /** @description An optional field that is absent or null is unchanged. */
    EventUpdateRequest: {
      /**
       * Format: uuid
       * @description An idempotency key.
       */
      id?: string | null;
      instruction?: components['schemas']['Instruction'] | null;
      /** Format: int32 */
      radiusMeters?: number | null;
      /** Format: int32 */
      severity?: number | null;
      updateText: components['schemas']['LocalizedText'];
    };
    EventWordingRequest: {
      description: components['schemas']['LocalizedText'];
      expectedUpdatedAt?: components['schemas']['Timestamp'] | null;
      title: components['schemas']['LocalizedText'];
    };
    /** @enum {string} */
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
    /** @description The data of the SSE event `heartbeat`, which is also the keep-alive. */
    Heartbeat: {
      /**
       * Format: date-time
       * @description When this replica last checked its snapshots against PostgreSQL.
       */
      confirmedAt: string;
      /** Format: date-time */
      serverTime: string;
    };
    /** @enum {string} */
    ImportStatus: 'created' | 'updated' | 'unchanged' | 'withdrawn' | 'expired';
    ImportedWarning: {
      hazard: components['schemas']['Hazard'];
      importStatus: components['schemas']['ImportStatus'];
      kind: components['schemas']['WarningKind'];
      level: components['schemas']['WarningLevel'];
      municipalityId: string;
      /** Format: date-time */
      validFrom: string;
      /** Format: date-time */
      validTo: string;
      willNotify: boolean;
    };
    InfoItem: {
      /** Format: uuid */
      fileId: string | null;
      /** Format: uuid */
      id: string;
      municipalityId: string;
      /** Format: int32 */
      order: number;
      /** Format: int64 */
      sizeBytes: number | null;
      text: components['schemas']['LocalizedText'] | null;
      title: components['schemas']['LocalizedText'];
      type: components['schemas']['InfoItemType'];
      url: string | null;
      /** Format: int32 */
      version: number;
    };
    /** @enum {string} */
    InfoItemType: 'riskDocument' | 'image' | 'notice';
    /** @enum {string} */
    Instruction:
      | 'stayInformed'
      | 'avoidArea'
      | 'shelterIndoors'
      | 'moveToHighGround'
      | 'prepareToEvacuate'
      | 'evacuate'
      | 'avoidTapWater';
    InviteRequest: {
      email?: string | null;
      identifier: string;
      /** @description Defaults to the caller's municipality. Ignored when `role` is `admin`. */
      municipalityId?: string | null;
      role: components['schemas']['Role'];
    };
    /** @enum {string} */
    Lang: 'fr' | 'en';
    /** @description French text with its optional English translation. */
    LocalizedText: {
      en: string | null;
      fr: string;
    };
    /** @description An account, as its managers see it. */
    ManagedAccount: components['schemas']['Account'] & {
      /** Format: int32 */
      version: number;
    };
    Municipality: {
      crisisActive: boolean;
      crisisLevel: components['schemas']['CrisisLevel'];
      highestWarningLevel: components['schemas']['WarningLevel'] | null;
      /** @description The INSEE code. */
      id: string;
      isExercise: boolean;
      name: components['schemas']['LocalizedText'];
      postalCodes: string[];
      reportingEnabled: boolean;
      timeZone: string;
    };
    MunicipalityContent: {
      /** @description The municipality's own articles, and its copies of shared ones. */
      articles: components['schemas']['Article'][];
      contacts: components['schemas']['Contact'][];
      infoItems: components['schemas']['InfoItem'][];
      risks: components['schemas']['Risk'][];
    };
    /** @description An active notification, in the language of the device. */
    Notification: {
      body: string;
      channel: components['schemas']['NotificationChannel'];
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      eventId: string | null;
      /** Format: date-time */
      expiresAt: string | null;
      /** Format: uuid */
      id: string;
      isExercise: boolean;
      kind: components['schemas']['NotificationKind'];
      /** @description The first of `municipalityIds`. */
      municipalityId: string | null;
      /** @description The municipalities of the device that the notification covers, the current one first. */
      municipalityIds: string[];
      title: string;
      topics: components['schemas']['Topic'][];
      /** Format: uuid */
      warningId: string | null;
    };
    /**
     * @description Ordered by increasing urgency.
     * @enum {string}
     */
    NotificationChannel: 'quiet' | 'normal' | 'urgent';
    /** @enum {string} */
    NotificationKind: 'alert' | 'allClear' | 'test';
    /** @description What a change would send, if it were made now. */
    NotificationPreview: {
      channel: components['schemas']['NotificationChannel'] | null;
      /** Format: int64 */
      deviceCount: number;
      en: components['schemas']['NotificationText'] | null;
      fr: components['schemas']['NotificationText'] | null;
      /** @description Whether the Map would show events: a crisis is active or a warning is in force. */
      isMapped: boolean;
      /** @description An earlier request with the same `id` made this change, and sent any notification. */
      isReplay: boolean;
      willNotify: boolean;
    };
    NotificationText: {
      body: string;
      title: string;
    };
    PasswordLink: {
      account: components['schemas']['Account'];
      /** Format: date-time */
      expiresAt: string;
      /** @description Null when the link was mailed. */
      url: string | null;
    };
    PasswordResetRequest: {
      identifier: string;
    };
    /** @description The body of every error response (RFC 9457). */
    Problem: {
      code: string;
      detail: string;
      field?: string | null;
      /** Format: int32 */
      status: number;
      title: string;
      type: string;
    };
    /** @description An accepted report, as everyone sees it. */
    PublicReport: {
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      /** @description True if received during an exercise, and absent otherwise. */
      isExercise?: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      note: string | null;
      photoUrl: string | null;
      themeId: components['schemas']['ThemeKey'];
    };
    ReflexSheet: {
      after: string[];
      before: string[];
      during: string[];
    };
    ReorderRequest: {
      /** @description Every id of the list, once, in the new order. */
      ids: string[];
    };
    /** @enum {string} */
    ReportStatus: 'pending' | 'accepted' | 'rejected';
    ReportingRequest: {
      enabled: boolean;
    };
    /** @enum {string} */
    ReviewDecision: 'accepted' | 'rejected';
    ReviewRequest: {
      /** @description Required to reject. The author reads it. */
      rejectReason?: string | null;
      status: components['schemas']['ReviewDecision'];
    };
    /** @description Its theme, icon and texts are those of its article. */
    Risk: {
      articleId: string;
      icon: string;
      /** Format: uuid */
      id: string;
      municipalityId: string;
      summary: components['schemas']['LocalizedText'];
      themeId: components['schemas']['ThemeKey'];
      title: components['schemas']['LocalizedText'];
    };
    RiskTheme: {
      /** @description A Material Design Icons name. */
      icon: string;
      id: components['schemas']['ThemeKey'];
      key: components['schemas']['ThemeKey'];
      label: components['schemas']['LocalizedText'];
    };
    /**
     * @description Ordered by privilege: each role includes the permissions of the previous one.
     * @enum {string}
     */
    Role: 'agent' | 'editor' | 'admin';
    Session: {
      account: components['schemas']['Account'];
      /** @description Not a credential. It exempts the next sign-in from the failures of other clients. */
      deviceToken: string;
      /** Format: date-time */
      expiresAt: string;
      token: string;
    };
    SetPasswordRequest: {
      /** @description 12 to 128 characters. */
      password: string;
      /** @description The fragment of a password link's URL. */
      token: string;
    };
    SharedContent: {
      articles: components['schemas']['Article'][];
      themes: components['schemas']['RiskTheme'][];
    };
    Shelter: {
      address: string;
      /** Format: uuid */
      id: string;
      /** @description True if opened during an exercise, whose end closes it. */
      isExercise: boolean;
      isWheelchairAccessible: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      municipalityId: string;
      name: string;
      status: components['schemas']['ShelterStatus'];
      /** Format: int32 */
      version: number;
    };
    /** @enum {string} */
    ShelterStatus: 'open' | 'full' | 'closed';
    ShelterStatusRequest: {
      status: components['schemas']['ShelterStatus'];
    };
    SignInRequest: {
      /** @description From an earlier `Session`. Ignored if invalid. `/sessions/cookie` reads a cookie instead. */
      deviceToken?: string | null;
      identifier: string;
      password: string;
    };
    /** @description The device counts include the devices that follow the municipality. */
    SituationStatistics: {
      /**
       * Format: int64
       * @description Devices with an open notification stream, over all replicas.
       */
      connectedDeviceCount: number;
      /** Format: int64 */
      pendingReportCount: number;
      /** Format: int64 */
      registeredDeviceCount: number;
    };
    /** @description The live public state of one municipality. */
    Snapshot: {
      /**
       * Format: date-time
       * @description When this body was read from PostgreSQL. `X-Confirmed-At` and heartbeats can be later.
       */
      confirmedAt: string;
      crisisActive: boolean;
      /** Format: date-time */
      crisisChangedAt: string | null;
      crisisLevel: components['schemas']['CrisisLevel'];
      /** @description Open events, the most severe first, then those closed in the last 6 hours. */
      events: components['schemas']['Event'][];
      isExercise: boolean;
      municipalityId: string;
      reportingEnabled: boolean;
      reports: components['schemas']['PublicReport'][];
      /** Format: int64 */
      revision: number;
      shelters: components['schemas']['Shelter'][];
      /**
       * @description The shelters inside the zone of a real open event. An event of another municipality counts
       *     within a minute.
       */
      unsafeShelterIds: string[];
      /** @description Current and upcoming, the highest level first. */
      warnings: components['schemas']['Warning'][];
    };
    /** @description An article with all its translations. */
    StaffArticle: {
      en: components['schemas']['ArticleTranslation'] | null;
      fr: components['schemas']['ArticleTranslation'];
      icon: string;
      id: string;
      municipalityId: string | null;
      sourceArticleId: string | null;
      themeId: components['schemas']['ThemeKey'];
      /** Format: date-time */
      updatedAt: string;
      /** Format: int32 */
      version: number;
    };
    /** @description A report, as its municipality's staff see it. Nothing identifies the device. */
    StaffReport: components['schemas']['DeviceReport'] & {
      /** @description The municipality's other pending reports of the same theme within 200 m. */
      nearbyReportCount: number;
      /** Format: date-time */
      receivedAt: string;
      /** Format: date-time */
      reviewedAt: string | null;
      reviewedBy: string | null;
      thumbnailUrl: string | null;
    };
    StaffReportPage: {
      items: components['schemas']['StaffReport'][];
      nextCursor: string | null;
      /**
       * Format: int64
       * @description The number of reports that match the filters, over all pages.
       */
      totalCount: number;
    };
    StaffWarning: {
      hazard: components['schemas']['Hazard'];
      /** Format: uuid */
      id: string;
      /** @description True if the warning is not imported and the caller manages all its municipalities. */
      isEditable: boolean;
      /** Format: date-time */
      issuedAt: string;
      kind: components['schemas']['WarningKind'];
      level: components['schemas']['WarningLevel'];
      municipalityIds: string[];
      source: components['schemas']['WarningSource'];
      /** Format: date-time */
      validFrom: string;
      /** Format: date-time */
      validTo: string;
      /** Format: int32 */
      version: number;
    };
    StoredFile: {
      contentType: string;
      /** Format: uuid */
      id: string;
      /** Format: int64 */
      sizeBytes: number;
      url: string;
    };
    /**
     * @description A closed set, so that no other theme can be stored or served.
     * @enum {string}
     */
    ThemeKey: 'natural' | 'technological' | 'health' | 'other';
    /**
     * Format: date-time
     * @description An RFC 3339 time in a request, between the years 1970 and 2999.
     */
    Timestamp: string;
    /** @enum {string} */
    Topic: 'weather' | 'forestFire' | 'crisis' | 'technological';
    UpdateAccountRequest: {
      /** @description Absent, null or blank removes the address. */
      email?: string | null;
      isDisabled: boolean;
      /** @description Absent or null keeps the municipality. Ignored when `role` is `admin`. */
      municipalityId?: string | null;
      role: components['schemas']['Role'];
      /** Format: int32 */
      version: number;
    };
    UpdateArticleRequest: {
      en?: components['schemas']['ArticleTranslation'] | null;
      fr: components['schemas']['ArticleTranslation'];
      icon: string;
      themeId: components['schemas']['ThemeKey'];
      /** Format: int32 */
      version: number;
    };
    UpdateContactRequest: {
      label: components['schemas']['LocalizedText'];
      type: components['schemas']['ContactType'];
      value: string;
      /** Format: int32 */
      version: number;
    };
    UpdateInfoItemRequest: {
      /**
       * Format: uuid
       * @description When absent, the item keeps its file.
       */
      fileId?: string | null;
      text?: components['schemas']['LocalizedText'] | null;
      title: components['schemas']['LocalizedText'];
      /** Format: int32 */
      version: number;
    };
    UpdateShelterRequest: {
      address: string;
      isWheelchairAccessible: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      name: string;
      /** Format: int32 */
      version: number;
    };
    UpdateWarningRequest: {
      level: components['schemas']['WarningLevel'];
      validFrom: components['schemas']['Timestamp'];
      validTo: components['schemas']['Timestamp'];
      /** Format: int32 */
      version: number;
    };
    /** @description A warning in one snapshot. It has the same id in each municipality that it covers. */
    Warning: {
      /** @description The shared article about this hazard. */
      articleId: string | null;
      hazard: components['schemas']['Hazard'];
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      issuedAt: string;
      kind: components['schemas']['WarningKind'];
      level: components['schemas']['WarningLevel'];
      municipalityId: string;
      source: components['schemas']['WarningSource'];
      /** Format: date-time */
      validFrom: string;
      /** Format: date-time */
      validTo: string;
    };
    WarningImportResult: {
      /** Format: date-time */
      issuedAt: string;
      /** Format: int64 */
      notifiedDeviceCount: number;
      source: components['schemas']['WarningSource'];
      warnings: components['schemas']['ImportedWarning'][];
    };
    /** @enum {string} */
    WarningKind: 'weather' | 'forestFire';
    /**
     * @description Ordered by increasing danger.
     * @enum {string}
     */
    WarningLevel: 'green' | 'yellow' | 'orange' | 'red';
    /** @enum {string} */
    WarningSource: 'municipality' | 'vigilance' | 'forestWeather';
    WithdrawReportRequest: {
      rejectReason: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type Account = components['schemas']['Account'];
export type AdminSettings = components['schemas']['AdminSettings'];
export type Article = components['schemas']['Article'];
export type ArticleTranslation = components['schemas']['ArticleTranslation'];
export type AuditAction = components['schemas']['AuditAction'];
export type AuditEntry = components['schemas']['AuditEntry'];
export type AuditPage = components['schemas']['AuditPage'];
export type BoundaryCollection = components['schemas']['BoundaryCollection'];
export type BoundaryFeature = components['schemas']['BoundaryFeature'];
export type BoundaryGeometry = components['schemas']['BoundaryGeometry'];
export type BoundaryProperties = components['schemas']['BoundaryProperties'];
export type BulletinSourceStatus = components['schemas']['BulletinSourceStatus'];
export type ChangePasswordRequest = components['schemas']['ChangePasswordRequest'];
export type CloseEventRequest = components['schemas']['CloseEventRequest'];
export type Contact = components['schemas']['Contact'];
export type ContactType = components['schemas']['ContactType'];
export type CreateArticleRequest = components['schemas']['CreateArticleRequest'];
export type CreateContactRequest = components['schemas']['CreateContactRequest'];
export type CreateEventRequest = components['schemas']['CreateEventRequest'];
export type CreateInfoItemRequest = components['schemas']['CreateInfoItemRequest'];
export type CreateRiskRequest = components['schemas']['CreateRiskRequest'];
export type CreateShelterRequest = components['schemas']['CreateShelterRequest'];
export type CreateWarningRequest = components['schemas']['CreateWarningRequest'];
export type CrisisLevel = components['schemas']['CrisisLevel'];
export type CrisisRequest = components['schemas']['CrisisRequest'];
export type CrisisStatus = components['schemas']['CrisisStatus'];
export type CurrentSession = components['schemas']['CurrentSession'];
export type DeviceRegistration = components['schemas']['DeviceRegistration'];
export type DeviceReport = components['schemas']['DeviceReport'];
export type Event = components['schemas']['Event'];
export type EventCategory = components['schemas']['EventCategory'];
export type EventPage = components['schemas']['EventPage'];
export type EventStatus = components['schemas']['EventStatus'];
export type EventUpdate = components['schemas']['EventUpdate'];
export type EventUpdateRequest = components['schemas']['EventUpdateRequest'];
export type EventWordingRequest = components['schemas']['EventWordingRequest'];
export type Hazard = components['schemas']['Hazard'];
export type Heartbeat = components['schemas']['Heartbeat'];
export type ImportStatus = components['schemas']['ImportStatus'];
export type ImportedWarning = components['schemas']['ImportedWarning'];
export type InfoItem = components['schemas']['InfoItem'];
export type InfoItemType = components['schemas']['InfoItemType'];
export type Instruction = components['schemas']['Instruction'];
export type InviteRequest = components['schemas']['InviteRequest'];
export type Lang = components['schemas']['Lang'];
export type LocalizedText = components['schemas']['LocalizedText'];
export type ManagedAccount = components['schemas']['ManagedAccount'];
export type Municipality = components['schemas']['Municipality'];
export type MunicipalityContent = components['schemas']['MunicipalityContent'];
export type Notification = components['schemas']['Notification'];
export type NotificationChannel = components['schemas']['NotificationChannel'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type NotificationPreview = components['schemas']['NotificationPreview'];
export type NotificationText = components['schemas']['NotificationText'];
export type PasswordLink = components['schemas']['PasswordLink'];
export type PasswordResetRequest = components['schemas']['PasswordResetRequest'];
export type Problem = components['schemas']['Problem'];
export type PublicReport = components['schemas']['PublicReport'];
export type ReflexSheet = components['schemas']['ReflexSheet'];
export type ReorderRequest = components['schemas']['ReorderRequest'];
export type ReportStatus = components['schemas']['ReportStatus'];
export type ReportingRequest = components['schemas']['ReportingRequest'];
export type ReviewDecision = components['schemas']['ReviewDecision'];
export type ReviewRequest = components['schemas']['ReviewRequest'];
export type Risk = components['schemas']['Risk'];
export type RiskTheme = components['schemas']['RiskTheme'];
export type Role = components['schemas']['Role'];
export type Session = components['schemas']['Session'];
export type SetPasswordRequest = components['schemas']['SetPasswordRequest'];
export type SharedContent = components['schemas']['SharedContent'];
export type Shelter = components['schemas']['Shelter'];
export type ShelterStatus = components['schemas']['ShelterStatus'];
export type ShelterStatusRequest = components['schemas']['ShelterStatusRequest'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SituationStatistics = components['schemas']['SituationStatistics'];
export type Snapshot = components['schemas']['Snapshot'];
export type StaffArticle = components['schemas']['StaffArticle'];
export type StaffReport = components['schemas']['StaffReport'];
export type StaffReportPage = components['schemas']['StaffReportPage'];
export type StaffWarning = components['schemas']['StaffWarning'];
export type StoredFile = components['schemas']['StoredFile'];
export type ThemeKey = components['schemas']['ThemeKey'];
export type Timestamp = components['schemas']['Timestamp'];
export type Topic = components['schemas']['Topic'];
export type UpdateAccountRequest = components['schemas']['UpdateAccountRequest'];
export type UpdateArticleRequest = components['schemas']['UpdateArticleRequest'];
export type UpdateContactRequest = components['schemas']['UpdateContactRequest'];
export type UpdateInfoItemRequest = components['schemas']['UpdateInfoItemRequest'];
export type UpdateShelterRequest = components['schemas']['UpdateShelterRequest'];
export type UpdateWarningRequest = components['schemas']['UpdateWarningRequest'];
export type Warning = components['schemas']['Warning'];
export type WarningImportResult = components['schemas']['WarningImportResult'];
export type WarningKind = components['schemas']['WarningKind'];
export type WarningLevel = components['schemas']['WarningLevel'];
export type WarningSource = components['schemas']['WarningSource'];
export type WithdrawReportRequest = components['schemas']['WithdrawReportRequest'];
export type $defs = Record<string, never>;
export interface operations {
  get_admin_settings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AdminSettings'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_public_page: {
    parameters: {
      query?: {
        /** @description Overrides `Accept-Language`. */
        lang?: components['schemas']['Lang'];
      };
      header?: never;
      path: {
        municipalityId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_boundaries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BoundaryCollection'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_cap_message: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/cap+xml': string;
        };
      };
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_shared_content: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SharedContent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  register_device: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceRegistration'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_device: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_notifications: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Notification'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  stream_notifications: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/event-stream': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  send_test_notification: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Notification'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_device_reports: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeviceReport'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  submit_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
        /** @description Generated by the phone. Sending it again stores nothing new. */
        reportId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /**
           * Format: date-time
           * @description A time in the future, or more than a year old, is replaced by the time of receipt.
           */
          createdAt: string;
          /** Format: double */
          lat: number;
          /** Format: double */
          lng: number;
          note?: string | null;
          /**
           * Format: binary
           * @description A JPEG file of at most 2 MiB.
           */
          photo?: string | null;
          themeId: components['schemas']['ThemeKey'];
        };
      };
    };
    responses: {
      /** @description The report was already stored */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeviceReport'];
        };
      };
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeviceReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: string;
        /** @description Generated by the phone. Sending it again stores nothing new. */
        reportId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_file: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/pdf': unknown;
          'image/jpeg': unknown;
          'image/png': unknown;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  check_liveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  check_readiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_municipalities: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Municipality'][];
        };
      };
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_municipality_content: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MunicipalityContent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_snapshot: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Snapshot'];
        };
      };
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  stream_snapshot: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/event-stream': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_cap_feed: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/atom+xml': string;
        };
      };
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  request_password_reset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  set_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SetPasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_report_photo: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': unknown;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_report_thumbnail: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': unknown;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  sign_in: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  sign_in_with_cookie: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrentSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_current_session: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CurrentSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  sign_out: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_accounts: {
    parameters: {
      query?: {
        municipalityId?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ManagedAccount'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  invite_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InviteRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PasswordLink'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  update_account: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateAccountRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ManagedAccount'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  create_password_link: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PasswordLink'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_articles: {
    parameters: {
      query?: {
        /** @description Adds that municipality's articles to the shared ones. */
        municipalityId?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffArticle'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  create_article: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateArticleRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffArticle'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  update_article: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateArticleRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffArticle'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_article: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  update_contact: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateContactRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Contact'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_contact: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  reword_event: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventWordingRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  close_event: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CloseEventRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  preview_event_closing: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CloseEventRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  add_event_update: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventUpdateRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  preview_event_update: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventUpdateRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  upload_file: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StoredFile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  update_info_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateInfoItemRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InfoItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_info_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_audit_entries: {
    parameters: {
      query?: {
        action?: components['schemas']['AuditAction'];
        /** @description Any part of an identifier, case-insensitive. */
        actor?: string;
        /** @description Inclusive. */
        from?: components['schemas']['Timestamp'];
        /** @description Exclusive. */
        to?: components['schemas']['Timestamp'];
        cursor?: string;
        /** @description 50 by default, at most 200. */
        limit?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AuditPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  export_audit_log: {
    parameters: {
      query?: {
        action?: components['schemas']['AuditAction'];
        /** @description Any part of an identifier, case-insensitive. */
        actor?: string;
        /** @description Inclusive. */
        from?: components['schemas']['Timestamp'];
        /** @description Exclusive. */
        to?: components['schemas']['Timestamp'];
        lang?: components['schemas']['Lang'];
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  create_contact: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateContactRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Contact'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  reorder_contacts: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReorderRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  set_crisis_level: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CrisisRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrisisStatus'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  preview_crisis_level: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CrisisRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreview'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_events: {
    parameters: {
      query?: {
        status?: components['schemas']['EventStatus'];
        cursor?: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EventPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  publish_event: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateEventRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  preview_event: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateEventRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  create_info_item: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateInfoItemRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InfoItem'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  reorder_info_items: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReorderRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  set_reporting: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportingRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CrisisStatus'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_reports: {
    parameters: {
      query?: {
        status?: components['schemas']['ReportStatus'];
        themeId?: components['schemas']['ThemeKey'];
        /** @description Earliest `receivedAt`, inclusive. */
        from?: components['schemas']['Timestamp'];
        /** @description Latest `receivedAt`, exclusive. */
        to?: components['schemas']['Timestamp'];
        cursor?: string;
        /** @description 50 by default, at most 200. */
        limit?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffReportPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  export_reports: {
    parameters: {
      query?: {
        status?: components['schemas']['ReportStatus'];
        themeId?: components['schemas']['ThemeKey'];
        /** @description Earliest `receivedAt`, inclusive. */
        from?: components['schemas']['Timestamp'];
        /** @description Latest `receivedAt`, exclusive. */
        to?: components['schemas']['Timestamp'];
        /** @description French by default. */
        lang?: components['schemas']['Lang'];
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': unknown;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  create_risk: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateRiskRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Risk'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  reorder_risks: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReorderRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  create_shelter: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateShelterRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Shelter'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_statistics: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SituationStatistics'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  change_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangePasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  get_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  review_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReviewRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  withdraw_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WithdrawReportRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffReport'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_risk: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  update_shelter: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateShelterRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Shelter'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  delete_shelter: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  set_shelter_status: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ShelterStatusRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Shelter'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  import_warnings: {
    parameters: {
      query?: {
        /** @description Returns the same result and changes nothing. */
        dryRun?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** Format: binary */
          file: string;
        };
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WarningImportResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_warning_sources: {
    parameters: {
      query?: {
        municipalityId?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BulletinSourceStatus'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  list_warnings: {
    parameters: {
      query?: {
        municipalityId?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffWarning'][];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  publish_warning: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateWarningRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffWarning'];
        };
      };
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffWarning'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  preview_warning: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateWarningRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  update_warning: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateWarningRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffWarning'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  withdraw_warning: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  preview_warning_update: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateWarningRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
}
