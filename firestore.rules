rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isDeletionRequested(uid) {
      return exists(getPath('deletionRequests', uid));
    }

    // An ID token stays valid for up to an hour after its account is deleted or disabled.
    function canWriteAs(uid) {
      return isUser(uid) && !isDeletionRequested(uid) && !exists(getPath('disabledUsers', uid));
    }

    // Ownership by id also covers a missing document, without revealing whether another user's exists.
    function hasCallerPrefix(id) {
      return isSignedIn() && id[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
    }

    function isMissingOrOwned() {
      return isSignedIn() && (resource == null || resource.data.userId == request.auth.uid);
    }

    // A document that names a deleted account would outlive the deletion.
    function isOtherExistingUser(uid) {
      return uid != request.auth.uid && exists(getPath('users', uid)) && !isDeletionRequested(uid);
    }

    function isBlockedEitherWay(otherUid) {
      return exists(getPath('blocks', otherUid + '_' + request.auth.uid))
        || exists(getPath('blocks', request.auth.uid + '_' + otherUid));
    }

    function hasPremium() {
      let user = get(getPath('users', request.auth.uid)).data;
      return user.isPremium == true && user.premiumUntil > request.time;
    }

    // Values

    function hasExactFields(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // The app's schemas count code points, whereas size() counts an emoji or 𠮷 as two UTF-16 units.
    function isText(value, maxLength) {
      return value is string && value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    // timestamp.date() fails on a day that does not exist, which denies the request.
    function parseCalendarDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && parseCalendarDate(value) is timestamp;
    }

    function getRegion(prefectureCode) {
      return prefectureCode == 1 ? 'hokkaido'
        : prefectureCode <= 7 ? 'tohoku'
        : prefectureCode <= 14 ? 'kanto'
        : prefectureCode <= 23 ? 'chubu'
        : prefectureCode <= 30 ? 'kinki'
        : prefectureCode <= 35 ? 'chugoku'
        : prefectureCode <= 39 ? 'shikoku'
        : 'kyushu';
    }

    // Accounts

    match /users/{uid} {
      function isValidProfile(user) {
        return isRequiredText(user.displayName, 30)
          && (user.avatarUrl == null || isRequiredText(user.avatarUrl, 1000))
          && (user.avatarMediaId == null || isRequiredText(user.avatarMediaId, 300));
      }

      allow read: if isSignedIn();
      allow create: if canWriteAs(uid)
        && hasExactFields(['authSubject', 'displayName', 'avatarUrl', 'avatarMediaId', 'createdAt'])
        && request.resource.data.authSubject == uid
        && request.resource.data.createdAt == request.time
        && isValidProfile(request.resource.data);
      allow update: if canWriteAs(uid)
        && getChangedFields().hasOnly(['displayName', 'avatarUrl', 'avatarMediaId'])
        && isValidProfile(request.resource.data);
    }

    match /deletionRequests/{uid} {
      allow get: if isUser(uid);
      allow create: if isUser(uid)
        && hasExactFields(['userId', 'requestedAt', 'status'])
        && request.resource.data.userId == uid
        && request.resource.data.requestedAt == request.time
        && request.resource.data.status == 'pending';
    }

    match /pushTokens/{pushTokenId} {
      allow get: if hasCallerPrefix(pushTokenId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if hasCallerPrefix(pushTokenId)
        && canWriteAs(request.resource.data.userId)
        && hasExactFields(['userId', 'token', 'platform', 'language', 'updatedAt'])
        && isRequiredText(request.resource.data.token, 1000)
        && request.resource.data.platform in ['ios', 'android']
        && request.resource.data.language in ['en', 'ja']
        && request.resource.data.updatedAt == request.time;
      allow delete: if hasCallerPrefix(pushTokenId) && canWriteAs(request.auth.uid);
    }

    // Visits

    match /visits/{visitId} {
      function getEditableFields() {
        return ['spotId', 'category', 'prefectureCode', 'region', 'visitDate', 'note', 'isPrivate',
          'photos', 'goshuin', 'editIds', 'updatedAt'];
      }

      // The phone's time zone is unknown, so the latest date is today at UTC+14.
      function isValidVisitDate(visitDate) {
        return isCalendarDate(visitDate)
          && visitDate >= '1900-01-01'
          && parseCalendarDate(visitDate) <= request.time + duration.value(14, 'h');
      }

      // Checking each photo and goshuin would exceed the limit of 1,000 expressions; readers parse them.
      function isValidContent(visit) {
        return isValidVisitDate(visit.visitDate)
          && isText(visit.note, 2000)
          && visit.isPrivate is bool
          && visit.photos is list && visit.photos.size() <= 20
          && visit.goshuin is list && visit.goshuin.size() <= 10
          && visit.get('editIds', []) is list && visit.get('editIds', []).size() <= 20
          && visit.updatedAt == request.time;
      }

      function matchesSpot(visit) {
        let spot = get(getPath('spots', visit.spotId)).data;
        return visit.spotId is string
          && visit.category == spot.category
          && visit.prefectureCode == spot.prefectureCode
          && visit.region == getRegion(spot.prefectureCode);
      }

      function isFreeVisit(visit) {
        return !visit.isPrivate && visit.photos.size() <= 4;
      }

      // After a lapse the user keeps what Premium allowed, and can reorder or remove it, but not extend it.
      function isFreeEdit(before, after) {
        let addsNoPhoto = after.photos.size() <= before.photos.size() && before.photos.hasAll(after.photos);
        let wasPrivateAtSameSpot = before.isPrivate && before.spotId == after.spotId;
        return (after.photos.size() <= 4 || addsNoPhoto) && (!after.isPrivate || wasPrivateAtSameSpot);
      }

      allow get: if isSignedIn() && resource == null;
      allow read: if isSignedIn() && (resource.data.userId == request.auth.uid || resource.data.isPrivate == false);
      allow create: if canWriteAs(request.resource.data.userId)
        && isUuid(visitId)
        && !exists(getPath('visitTombstones', visitId))
        && request.resource.data.keys().hasOnly(getEditableFields().concat(['userId', 'createdAt']))
        && request.resource.data.createdAt == request.time
        && isValidContent(request.resource.data)
        && matchesSpot(request.resource.data)
        && (isFreeVisit(request.resource.data) || hasPremium());
      allow update: if canWriteAs(resource.data.userId)
        && getChangedFields().hasOnly(getEditableFields())
        && isValidContent(request.resource.data)
        && (!getChangedFields().hasAny(['spotId', 'category', 'prefectureCode', 'region'])
          || matchesSpot(request.resource.data))
        && (isFreeEdit(resource.data, request.resource.data) || hasPremium());
      allow delete: if isMissingOrOwned() && canWriteAs(request.auth.uid);
    }

    match /visitTombstones/{visitId} {
      allow get: if isMissingOrOwned();
      allow list: if isUser(resource.data.userId);
    }

    match /progress/{uid} {
      allow get: if isUser(uid);
    }

    // Private, because earnedAt would date a private visit.
    match /userBadges/{userBadgeId} {
      allow get: if hasCallerPrefix(userBadgeId);
      allow list: if isUser(resource.data.userId);
    }

    // Bookmarks, stamp books and circuits

    function isValidOwnedDocument(fields) {
      let document = request.resource.data;
      return isMissingOrOwned()
        && canWriteAs(document.userId)
        && hasExactFields(fields.concat(['userId', 'isDeleted', 'createdAt', 'updatedAt']))
        && document.isDeleted is bool
        && document.createdAt is number
        && document.updatedAt == request.time;
    }

    match /bookmarks/{bookmarkId} {
      allow get: if hasCallerPrefix(bookmarkId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isValidOwnedDocument(['spotId'])
        && bookmarkId == request.auth.uid + '_' + request.resource.data.spotId;
      allow delete: if hasCallerPrefix(bookmarkId) && canWriteAs(request.auth.uid);
    }

    match /stampBooks/{stampBookId} {
      allow get: if isMissingOrOwned();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isUuid(stampBookId)
        && isValidOwnedDocument(['name'])
        && isRequiredText(request.resource.data.name, 40);
      allow delete: if isMissingOrOwned() && canWriteAs(request.auth.uid);
    }

    match /routeCircuits/{routeCircuitId} {
      allow get: if isMissingOrOwned();
      allow list: if isUser(resource.data.userId);
      allow create, update: if isUuid(routeCircuitId)
        && isValidOwnedDocument(['routeId', 'startDate', 'direction'])
        && isRequiredText(request.resource.data.routeId, 100)
        && isCalendarDate(request.resource.data.startDate)
        && request.resource.data.direction in ['forward', 'reverse'];
      allow delete: if isMissingOrOwned() && canWriteAs(request.auth.uid);
    }

    // Community

    match /likes/{likeId} {
      function isLikeable(visitId) {
        let visit = get(getPath('visits', visitId)).data;
        return visit.isPrivate == false && !isBlockedEitherWay(visit.userId);
      }

      allow get: if hasCallerPrefix(likeId);
      allow list: if isUser(resource.data.userId);
      allow create: if canWriteAs(request.resource.data.userId)
        && hasExactFields(['userId', 'visitId', 'createdAt'])
        && likeId == request.auth.uid + '_' + request.resource.data.visitId
        && request.resource.data.createdAt == request.time
        && isLikeable(request.resource.data.visitId);
      allow delete: if hasCallerPrefix(likeId) && canWriteAs(request.auth.uid);
    }

    match /follows/{followId} {
      allow read: if isSignedIn();
      allow create: if canWriteAs(request.resource.data.followerId)
        && hasExactFields(['followerId', 'followeeId', 'createdAt'])
        && followId == request.auth.uid + '_' + request.resource.data.followeeId
        && request.resource.data.createdAt == request.time
        && isOtherExistingUser(request.resource.data.followeeId)
        && !isBlockedEitherWay(request.resource.data.followeeId);
      allow delete: if hasCallerPrefix(followId) && canWriteAs(request.auth.uid);
    }

    match /blocks/{blockId} {
      allow get: if hasCallerPrefix(blockId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWriteAs(request.resource.data.userId)
        && hasExactFields(['userId', 'blockedUserId', 'createdAt'])
        && blockId == request.auth.uid + '_' + request.resource.data.blockedUserId
        && request.resource.data.createdAt == request.time
        && isOtherExistingUser(request.resource.data.blockedUserId);
      allow delete: if hasCallerPrefix(blockId) && canWriteAs(request.auth.uid);
    }

    match /activities/{activityId} {
      allow read: if isUser(resource.data.userId);
      allow update: if canWriteAs(resource.data.userId)
        && getChangedFields().hasOnly(['isRead'])
        && request.resource.data.isRead is bool;
    }

    match /moderationReports/{reportId} {
      function isValidReport(report) {
        return isOtherExistingUser(report.targetUserId)
          && (report.visitId == null || isRequiredText(report.visitId, 100))
          && report.reason in ['spam', 'harassment', 'inappropriate', 'privacy', 'other']
          && isText(report.details, 500)
          && report.status == 'pending'
          && report.createdAt == request.time;
      }

      allow get: if isMissingOrOwned();
      allow list: if isUser(resource.data.userId);
      allow create: if canWriteAs(request.resource.data.userId)
        && isUuid(reportId)
        && hasExactFields(['userId', 'targetUserId', 'visitId', 'reason', 'details', 'status', 'createdAt'])
        && isValidReport(request.resource.data);
    }

    // Catalogue

    match /spots/{spotId} {
      allow read: if isSignedIn();
    }

    match /routes/{routeId} {
      allow read: if isSignedIn();

      match /routeSites/{routeSiteId} {
        allow read: if isSignedIn();
      }
    }

    match /spotRequests/{spotRequestId} {
      function isValidSpotRequest(spotRequest) {
        return isRequiredText(spotRequest.name, 80)
          && spotRequest.category in ['shrine', 'temple', 'castle']
          && spotRequest.lat is number && spotRequest.lat >= -90 && spotRequest.lat <= 90
          && spotRequest.lng is number && spotRequest.lng >= -180 && spotRequest.lng <= 180
          && spotRequest.prefectureCode is int
          && spotRequest.prefectureCode >= 1 && spotRequest.prefectureCode <= 47
          && spotRequest.status == 'pending'
          && spotRequest.createdAt == request.time;
      }

      allow get: if isMissingOrOwned();
      allow list: if isUser(resource.data.userId);
      // The approved spot takes the id of its request, so the id must not belong to a spot.
      allow create: if canWriteAs(request.resource.data.userId)
        && isUuid(spotRequestId)
        && !exists(getPath('spots', spotRequestId))
        && hasExactFields(['userId', 'name', 'category', 'lat', 'lng', 'prefectureCode', 'status', 'createdAt'])
        && isValidSpotRequest(request.resource.data);
    }

    // media, mediaChunks, mediaQuotas, subscriptions and disabledUsers have no rule: no client reads or writes them.
  }
}
