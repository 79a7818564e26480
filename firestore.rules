rules_version = '2';

// Whatever has no rule here is denied. The app writes only lessonProgress, userSettings and a
// notification's `read`; every other write is a command that the functions apply.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getUser() {
      return getData('users', request.auth.uid);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Mirrors domain/people/checkAccess.ts. The user document decides, so that a deactivation, a
    // role change and an MFA reset apply before the ID token expires.
    function isSignInValid(user, token) {
      return user.active == true
        && token.role == user.role
        && token.providerId == user.providerId
        && (user.mfaResetAt == null || token.auth_time >= user.mfaResetAt)
        && (user.role == 'learner' || token.get('mfaVerified', false) == true);
    }

    function isSignedIn() {
      return request.auth != null && isSignInValid(getUser(), request.auth.token);
    }

    function isMemberOf(providerId) {
      return isSignedIn() && request.auth.token.providerId == providerId;
    }

    // True when the user has one of the roles at the provider of the requested document.
    function hasRole(roles) {
      return request.auth != null
        && request.auth.token.role in roles
        && isMemberOf(resource.data.providerId);
    }

    function isOwnLearnerRecord() {
      return hasRole(['learner']) && isUser(resource.data.learnerId);
    }

    function isOwnFacilitatorRecord() {
      return hasRole(['facilitator']) && isUser(resource.data.facilitatorId);
    }

    function isOwnMentorRecord() {
      return hasRole(['mentor']) && isUser(resource.data.mentorId);
    }

    function isRecordOfOwnCohort(role) {
      return hasRole([role]) && resource.data.cohortId in getUser().cohortIds;
    }

    function canReadAllContent() {
      return hasRole(['facilitator', 'assessor', 'admin']);
    }

    function isLearnerOfProgramme(programmeId) {
      return hasRole(['learner']) && programmeId in getUser().programmeIds;
    }

    function isLessonPublished(lesson) {
      return lesson.status == 'published' && lesson.moduleStatus == 'published';
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // A record that was deleted, or is still in the sync queue, reads as "not found".
    match /{collection}/{id} {
      allow get: if resource == null
        && collection in [
          'auditEvents', 'cohorts', 'documentTypes', 'enrolments', 'evidence', 'learnerDocuments',
          'lessons', 'logEntries', 'moduleResults', 'modules', 'programmes', 'progressSummaries',
          'sessions', 'statements'
        ]
        && isSignedIn();
    }

    // People

    match /providers/{providerId} {
      allow read: if isMemberOf(resource.data.providerId);
    }

    match /users/{userId} {
      // Needs neither the sign-in code nor current claims: the app reads this document to find out
      // which of them is missing, and takes a denial to mean that the account is disabled.
      allow get: if isUser(userId) && resource.data.active == true;
      allow read: if hasRole(['admin']);
    }

    match /userIdentities/{userId} {
      allow get: if isSignedIn()
        && (isUser(userId) || (resource == null && request.auth.token.role == 'admin'));
      allow read: if hasRole(['admin']);
    }

    match /userSettings/{userId} {
      function isValidSettings(settings) {
        let kinds = ['class_reminder', 'assessment_result', 'document_alert', 'signoff_request'];
        return hasExactFields(settings, ['id', 'providerId', 'mutedNotificationKinds'])
          && settings.id == userId
          && settings.mutedNotificationKinds is list
          && settings.mutedNotificationKinds.size() <= kinds.size()
          && settings.mutedNotificationKinds.hasOnly(kinds);
      }

      allow get: if isUser(userId) && isSignedIn();
      allow read: if hasRole(['admin']);
      allow create, update: if isUser(userId)
        && isMemberOf(request.resource.data.providerId)
        && isValidSettings(request.resource.data);
    }

    match /notifications/{notificationId} {
      function isRecipient() {
        return isUser(resource.data.userId) && isMemberOf(resource.data.providerId);
      }

      allow read: if isRecipient() || hasRole(['admin']);
      allow update: if isRecipient()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    // Programme content

    match /programmes/{programmeId} {
      allow read: if canReadAllContent() || isLearnerOfProgramme(resource.data.id);
    }

    match /cohorts/{cohortId} {
      allow read: if canReadAllContent();
    }

    match /modules/{moduleId} {
      allow read: if canReadAllContent()
        || (isLearnerOfProgramme(resource.data.programmeId) && resource.data.status == 'published');
    }

    match /lessons/{lessonId} {
      allow read: if canReadAllContent()
        || (isLearnerOfProgramme(resource.data.programmeId) && isLessonPublished(resource.data));
    }

    // Enrolments and progress

    match /enrolments/{enrolmentId} {
      allow read: if isOwnLearnerRecord()
        || hasRole(['assessor', 'admin'])
        || (hasRole(['facilitator']) && resource.data.cohortIds.hasAny(getUser().cohortIds));
    }

    match /progressSummaries/{enrolmentId} {
      allow read: if isOwnLearnerRecord()
        || hasRole(['assessor', 'admin'])
        || isRecordOfOwnCohort('facilitator');
    }

    match /lessonProgress/{progressId} {
      function isValidProgress(progress) {
        return hasExactFields(
            progress, ['id', 'providerId', 'enrolmentId', 'learnerId', 'lessonId', 'completedAt'])
          && progress.id == progressId
          && progress.id == progress.enrolmentId + '_' + progress.lessonId
          && progress.completedAt.matches('\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z');
      }

      function isLessonOfOwnEnrolment(progress) {
        let enrolment = getData('enrolments', progress.enrolmentId);
        let lesson = getData('lessons', progress.lessonId);
        return isUser(enrolment.learnerId)
          && lesson.programmeId == enrolment.programmeId
          && isLessonPublished(lesson);
      }

      function canCompleteLesson(progress) {
        return isUser(progress.learnerId)
          && isMemberOf(progress.providerId)
          && request.auth.token.role == 'learner'
          && isValidProgress(progress)
          && isLessonOfOwnEnrolment(progress);
      }

      allow read: if isOwnLearnerRecord() || hasRole(['admin']);
      allow create: if canCompleteLesson(request.resource.data);
      // The sync queue repeats a write whose response was lost, even after the lesson is unpublished.
      allow update: if isOwnLearnerRecord()
        && (request.resource.data == resource.data || canCompleteLesson(request.resource.data));
    }

    // Schedule and attendance

    match /sessions/{sessionId} {
      allow read: if isOwnFacilitatorRecord()
        || isRecordOfOwnCohort('learner')
        || hasRole(['admin']);
    }

    match /attendanceRecords/{recordId} {
      allow read: if isOwnLearnerRecord() || isOwnFacilitatorRecord() || hasRole(['admin']);
    }

    match /attendanceWeeks/{weekId} {
      allow read: if isRecordOfOwnCohort('facilitator') || hasRole(['admin']);
    }

    // Logbook

    match /logEntries/{entryId} {
      allow read: if isOwnLearnerRecord() || isOwnMentorRecord() || hasRole(['admin']);
    }

    match /mentorships/{mentorshipId} {
      allow read: if isOwnMentorRecord() || hasRole(['admin']);
    }

    // Assessment

    match /evidence/{evidenceId} {
      allow read: if isOwnLearnerRecord() || hasRole(['assessor', 'admin']);
    }

    match /moduleResults/{resultId} {
      allow read: if isOwnLearnerRecord() || hasRole(['assessor', 'admin']);
    }

    match /statements/{statementId} {
      allow read: if isOwnLearnerRecord() || hasRole(['assessor', 'admin']);
    }

    // Documents

    match /documentTypes/{typeId} {
      allow read: if hasRole(['learner', 'admin']);
    }

    match /learnerDocuments/{documentId} {
      allow read: if isOwnLearnerRecord() || hasRole(['admin']);
    }

    // Audit trail

    match /auditEvents/{eventId} {
      allow read: if hasRole(['admin']);
    }

    match /pendingAuditEvents/{eventId} {
      allow read: if hasRole(['admin']);
    }

    match /auditHeads/{providerId} {
      allow read: if hasRole(['admin']);
    }
  }
}
