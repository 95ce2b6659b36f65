<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date and time pickers and the text selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <!-- TextField draws its own frame, so inputs have no underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="BaseLaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/splash</item>
    </style>

    <style name="LaunchTheme" parent="BaseLaunchTheme" />
</resources>
