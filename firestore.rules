rules_version = '2';

// Clients reach data only through Cloud Functions, which check ownership and use the Admin SDK.
// Balances, points, limits, kycStatus, device trust and roles are therefore written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
