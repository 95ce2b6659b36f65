<resources>
    <color name="primary">#52D1A5</color>
</resources>
