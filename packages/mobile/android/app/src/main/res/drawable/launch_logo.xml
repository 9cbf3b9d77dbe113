<!-- The logo on a disc, as Android 12 shows the launcher icon at launch. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="@color/brand" android:pathData="M0 54a54 54 0 1 0 108 0a54 54 0 1 0 -108 0" />
    <group
        android:pivotX="54.5"
        android:pivotY="54"
        android:scaleX="1.32"
        android:scaleY="1.32"
        android:translateX="-0.5">
        <path
            android:pathData="@string/logo_trail_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.2" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_dot_path" />
    </group>
</vector>
