<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Notifee merges this in for remote images, which the app never shows. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
