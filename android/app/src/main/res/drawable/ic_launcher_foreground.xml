<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <!-- Centres the 100 × 100 logo. On the splash screen's 288 dp canvas it is 120 dp wide. -->
    <group android:translateX="70" android:translateY="70">
        <path android:fillColor="#FFD98A" android:pathData="M50,6 L90,28 L50,50 L10,28 Z" />
        <path android:fillColor="#FFC043" android:pathData="M10,28 L50,50 L50,96 L10,74 Z" />
        <path android:fillColor="#E39B12" android:pathData="M90,28 L50,50 L50,96 L90,74 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M25,19.75 L35,14.25 L75,36.25 L65,41.75 Z" />
        <path android:fillColor="#FFF1D4" android:pathData="M65,41.75 L75,36.25 L75,54 L65,59.5 Z" />
    </group>
</vector>
