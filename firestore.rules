rules_version = '2';

// Whatever no rule below allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // Only the server writes this document. A plan or a role would be stored here.
      allow get: if isOwner();

      // Identifies the cloud copy. A client creates it once, and only the server removes it.
      match /settings/epoch {
        allow create: if isOwner()
          && request.resource.data.keys().hasOnly(['epochId'])
          && request.resource.data.epochId is string;
      }

      match /{collection}/{recordId} {
        allow read: if isOwner() && isSyncedCollection(collection);
        // The epoch is required, so an upload in progress cannot refill a deleted cloud copy.
        allow create: if isOwner()
          && request.resource.data.baseSyncedAt == null
          && isValidRecord(collection, recordId, request.resource.data)
          && exists(/databases/$(database)/documents/users/$(uid)/settings/epoch);
        // A write must name the version that it replaces, so it cannot overwrite an unseen edit.
        allow update: if isOwner()
          && request.resource.data.baseSyncedAt == resource.data.syncedAt
          && isValidRecord(collection, recordId, request.resource.data);
        allow delete: if isOwner()
          && isSyncedCollection(collection)
          && (resource == null || isExpiredTombstone(resource.data));
      }
    }

    function isSyncedCollection(collection) {
      return collection in ['resumes', 'jobs', 'jobEvents', 'reports', 'documents', 'settings'];
    }

    function isExpiredTombstone(data) {
      return data.deleted == true && data.syncedAt < request.time - duration.value(30, 'd');
    }

    function isValidRecord(collection, recordId, data) {
      return data.updatedAt is string && data.rev is int && data.deleted is bool
        && data.deviceId is string && data.syncedAt == request.time
        && (
          (collection == 'resumes' && isResume(data))
          || (collection == 'jobs' && isJob(data))
          || (collection == 'jobEvents' && isJobEvent(data))
          || (collection == 'reports' && isReport(data))
          || (collection == 'documents' && isDocument(data))
          || (collection == 'settings' && recordId == 'preferences' && isSettings(data))
        );
    }

    function hasOnlyKeys(data, keys) {
      return data.keys().hasOnly(
        keys.concat(['updatedAt', 'rev', 'deleted', 'deviceId', 'syncedAt', 'baseSyncedAt'])
      );
    }

    function isOptionalString(data, key) {
      return data.get(key, null) == null || data[key] is string;
    }

    function isStage(value) {
      return value in ['wishlist', 'applied', 'interview', 'offer', 'rejected'];
    }

    function isOptionalStage(data, key) {
      return data.get(key, null) == null || isStage(data[key]);
    }

    function isResume(data) {
      return hasOnlyKeys(data, [
          'id', 'title', 'headline', 'templateId', 'style', 'contact', 'summary', 'sections',
          'sectionOrder', 'parentId', 'createdAt', 'lastScore'
        ])
        && data.id is string && data.title is string && data.templateId is string
        && data.style is map && data.contact is map && data.summary is string
        && data.sections is list && data.sectionOrder is list && data.createdAt is string
        && isOptionalString(data, 'headline') && isOptionalString(data, 'parentId')
        && (data.get('lastScore', null) == null || data.lastScore is number);
    }

    // A job's `role` is its title, not a permission.
    function isJob(data) {
      return hasOnlyKeys(data, [
          'id', 'company', 'role', 'description', 'stage', 'resumeId', 'followUpDate', 'notes',
          'createdAt', 'url', 'location', 'salary', 'dismissedKeywords', 'sentResume'
        ])
        && data.id is string && data.company is string && data.role is string
        && data.description is string && isStage(data.stage) && data.notes is string
        && data.createdAt is string
        && isOptionalString(data, 'resumeId') && isOptionalString(data, 'followUpDate')
        && isOptionalString(data, 'url') && isOptionalString(data, 'location')
        && isOptionalString(data, 'salary')
        && data.get('dismissedKeywords', []) is list && data.get('sentResume', {}) is map;
    }

    function isJobEvent(data) {
      return hasOnlyKeys(data, ['id', 'jobId', 'type', 'from', 'to', 'at', 'note'])
        && data.id is string && data.jobId is string && data.at is string
        && data.type in ['created', 'stageChange', 'note', 'followUpDone']
        && isOptionalStage(data, 'from') && isOptionalStage(data, 'to')
        && isOptionalString(data, 'note');
    }

    function isReport(data) {
      return hasOnlyKeys(data, [
          'id', 'resumeId', 'jobId', 'total', 'categories', 'matched', 'missing', 'fixes',
          'createdAt'
        ])
        && data.id is string && data.resumeId is string && isOptionalString(data, 'jobId')
        && data.total is number && data.categories is map && data.matched is list
        && data.missing is list && data.fixes is list && data.createdAt is string;
    }

    function isDocument(data) {
      return hasOnlyKeys(data, ['id', 'kind', 'jobId', 'resumeId', 'text', 'source', 'createdAt'])
        && data.id is string && isOptionalString(data, 'jobId') && data.resumeId is string
        && data.kind in ['summary', 'coverLetter', 'questions', 'skillGap']
        && data.text is string && data.source in ['rules', 'ai'] && data.createdAt is string;
    }

    function isSettings(data) {
      return hasOnlyKeys(data, ['theme', 'accent'])
        && data.theme in ['system', 'light', 'dark', 'black']
        && data.accent.matches('#[0-9A-Fa-f]{6}');
    }
  }
}
