<!-- The logo at the size of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54.5"
        android:pivotY="54"
        android:scaleX="1.8"
        android:scaleY="1.8"
        android:translateX="-0.5">
        <path
            android:pathData="@string/logo_trail_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.2" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_dot_path" />
    </group>
</vector>
