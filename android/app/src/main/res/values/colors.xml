<resources>
    <color name="brand">#0A4F3D</color>
    <color name="primary">#0B6B51</color>
</resources>
